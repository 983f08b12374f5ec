import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useLock } from '../../hooks/lock/useLock';
import { PinPad } from './PinPad';

/** Takes a PIN twice and stores it. */
export function NewPin({ onDone }) {
  const { t } = useTranslation();
  const { lock } = useLock();
  const [attempt] = useAttempt();
  const [{ first, differed }, setEntry] = useState({});

  async function take(pin) {
    if (!first) return setEntry({ first: pin });
    if (pin !== first) return setEntry({ differed: true });
    if (await attempt(() => lock.setPin(pin), t('lock.turnedOn'))) onDone();
  }

  return (
    <PinPad
      title={t(first ? 'lock.repeat' : 'lock.choose')}
      problem={differed ? t('lock.differ') : ''}
      onComplete={take}
    />
  );
}
