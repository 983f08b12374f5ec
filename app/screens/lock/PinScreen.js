import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useLock } from '../../hooks/lock/useLock';
import { Page } from '../../templates/Page';
import { NewPin } from './NewPin';
import { PinCheck } from './PinCheck';

function Steps({ onDone }) {
  const { t } = useTranslation();
  const { lock, hasPin } = useLock();
  const [attempt, busy] = useAttempt();
  const [isProven, setProven] = useState(!hasPin);

  if (!isProven) {
    const allow = () => setProven(true);
    return <PinCheck title={t('lock.enterCurrent')} onPin={allow} onPassword={allow} />;
  }
  const turnOff = async () => (await attempt(() => lock.setPin(null), t('lock.turnedOff'))) && onDone();
  return (
    <>
      <NewPin onDone={onDone} />
      {hasPin ? (
        <PillButton
          testID="pin-off"
          variant="danger"
          label={t('lock.turnOff')}
          busy={busy}
          onPress={turnOff}
        />
      ) : (
        <Text variant="caption" tone="muted" textAlign="center">
          {t('lock.explanation')}
        </Text>
      )}
    </>
  );
}

/** Sets, changes or removes the PIN. The lock starts it afresh, so that one keypad listens at a time. */
export default function PinScreen({ navigation }) {
  const { isLocked } = useLock();
  return <Page testID="pin-screen">{isLocked ? null : <Steps onDone={navigation.goBack} />}</Page>;
}
