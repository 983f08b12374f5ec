import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showSuccess } from '../components/kit/Flash';
import { errorText } from '../i18n/errorText';

/** Runs an action and tells the worker how it went. `attempt` resolves to whether it succeeded. */
export function useAttempt() {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const attempt = useCallback(
    async (action, successText) => {
      setBusy(true);
      try {
        await action();
        if (successText) showSuccess(successText);
        return true;
      } catch (error) {
        showFailure(errorText(t, error.code));
        return false;
      } finally {
        setBusy(false);
      }
    },
    [t],
  );
  return [attempt, busy];
}
