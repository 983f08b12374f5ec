import { createContext, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks/useAccount';
import { Dialog, PillButton, Scroller, Stack, Text } from './kit';

export const ConfirmContext = createContext(null);

/** A question has one `confirmLabel`, which answers true, or `choices` of `{value, label, icon}`. */
const choicesOf = ({ choices, confirmLabel, danger }) =>
  choices?.map((choice) => ({ ...choice, testID: `confirm-${choice.value}`, variant: 'outline' })) ?? [
    { value: true, testID: 'confirm-yes', label: confirmLabel, variant: danger ? 'danger' : 'primary' },
  ];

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
              {choicesOf(question).map(({ value, ...button }) => (
                <PillButton key={button.testID} {...button} onPress={() => answer(value)} />
              ))}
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
