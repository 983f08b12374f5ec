import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { PasswordDialog } from '../../components/PasswordDialog';
import { useLock } from '../../hooks/lock/useLock';
import { useSession } from '../../hooks/account/useSession';
import { minutesAndSeconds } from '../../utils/minutesAndSeconds';
import { PinPad } from './PinPad';

const secondsToWait = (lock) => Math.ceil(lock.waitLeft() / 1000);

/** Asks for the PIN, or for the password of a worker who has forgotten it. */
export function PinCheck({ title, onPin, onPassword }) {
  const { t } = useTranslation();
  const { lock } = useLock();
  const { provePassword } = useSession();
  const [seconds, setSeconds] = useState(() => secondsToWait(lock));
  const [wasWrong, setWrong] = useState(false);
  const [isForgotten, setForgotten] = useState(false);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => {
      lock.noteWait();
      setSeconds(secondsToWait(lock));
    }, 1000);
    return () => clearInterval(timer);
  }, [lock, isWaiting]);

  const check = (pin) =>
    lock.prove(pin).then(onPin, () => {
      setSeconds(secondsToWait(lock));
      setWrong(secondsToWait(lock) === 0);
    });

  const problem = isWaiting
    ? t('lock.wait', { time: minutesAndSeconds(seconds) })
    : wasWrong && t('lock.wrong');
  return (
    <>
      <PinPad title={title} problem={problem || ''} disabled={isWaiting} onComplete={check} />
      <PillButton
        testID="pin-forgot"
        variant="ghost"
        label={t('lock.forgot')}
        onPress={() => setForgotten(true)}
      />
      {isForgotten ? (
        <PasswordDialog
          testID="pin-reset"
          title={t('lock.forgot')}
          notice={{ text: t('lock.resetText') }}
          actionLabel={t('common.next')}
          onSubmit={(proof) => provePassword(proof).then(onPassword)}
          onClose={() => setForgotten(false)}
        />
      ) : null}
    </>
  );
}
