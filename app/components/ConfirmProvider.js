import { createContext, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/useAccount';
import { Dialog, PillButton, Scroller, Stack, Text } from './kit';

export const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const confirm = useCallback((asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })), []);
  // A question that was left open under the lock is not for whoever signs in next.
  const account = useAccount();
  useEffect(() => () => setQuestion(null), [account]);
  const answer = (agreed) => {
    setQuestion(null);
    question.resolve(agreed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {question ? (
        <Dialog title={question.title} onClose={() => answer(false)}>
          <Scroller>
            <Stack gap={12}>
              {question.message ? <Text>{question.message}</Text> : null}
              <PillButton
                testID="confirm-yes"
                label={question.confirmLabel}
                variant={question.danger ? 'danger' : 'primary'}
                onPress={() => answer(true)}
              />
              <PillButton
                testID="confirm-no"
                label={t('common.cancel')}
                variant="ghost"
                onPress={() => answer(false)}
              />
            </Stack>
          </Scroller>
        </Dialog>
      ) : null}
    </ConfirmContext>
  );
}
