import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showMessage } from 'react-native-flash-message';
import { palette } from '../theme/palette';

/** Runs an action and tells the worker how it went. `attempt` resolves to whether it succeeded. */
export function useAttempt() {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const attempt = useCallback(
    async (action, successText) => {
      setBusy(true);
      try {
        await action();
        if (successText) showMessage({ message: successText, backgroundColor: palette.light.brand });
        return true;
      } catch (error) {
        const message = t([`common.errors.${error.code}`, 'common.errors.unknown']);
        showMessage({ message, backgroundColor: palette.light.danger, duration: 6000 });
        return false;
      } finally {
        setBusy(false);
      }
    },
    [t],
  );
  return [attempt, busy];
}
