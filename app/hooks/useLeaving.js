import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Keeps the draft in step with the form, and lets nothing throw it away without a question. */
export function useLeaving({ isDirty, onDraft, onDiscard }) {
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
    if (isDirty && !isFinished.current) {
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

  usePreventRemove(isDirty, ({ data }) => afterAsking(() => navigation.dispatch(data.action)));

  function close() {
    finish();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { keepDraft, afterAsking, close };
}
