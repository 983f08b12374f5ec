import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Keeps the draft in step with the form. `afterAsking(action)` asks first, if the form `hasChanges()`. */
export function useDraftKeeping({ hasChanges, onDraft, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  // Once set, a late blur can't bring the draft back, and the way out is not questioned again.
  const isFinished = useRef(false);

  function keepDraft(typed) {
    if (!isFinished.current) onDraft?.(typed);
  }

  function finish() {
    keepDraft(null);
    isFinished.current = true;
  }

  async function afterAsking(action) {
    if (hasChanges() && !isFinished.current) {
      const agreed = await confirm({
        title: t('documents.edit.discardTitle'),
        message: t('documents.edit.discardText'),
        confirmLabel: t('documents.edit.discard'),
        danger: true,
      });
      if (!agreed) return;
      await onDiscard?.();
    }
    finish();
    action();
  }

  function close() {
    finish();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { keepDraft, afterAsking, close };
}

/** Sends every way off the screen through `afterAsking`. */
export function useLeavingGuard(isDirty, afterAsking) {
  const navigation = useNavigation();
  usePreventRemove(isDirty, ({ data }) => afterAsking(() => navigation.dispatch(data.action)));
}

/** Keeps the draft, and lets nothing throw it away without a question. */
export function useLeaving({ isDirty, ...handlers }) {
  const keeping = useDraftKeeping({ hasChanges: () => isDirty, ...handlers });
  useLeavingGuard(isDirty, keeping.afterAsking);
  return keeping;
}
