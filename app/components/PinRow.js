import { useTranslation } from 'react-i18next';
import { ListRow } from './kit';
import { useGo } from '../hooks/useGo';
import { useLock } from '../hooks/lock/useLock';

export function PinRow({ testID }) {
  const { t } = useTranslation();
  const go = useGo();
  const { hasPin } = useLock();
  return (
    <ListRow
      testID={testID}
      icon="lock"
      title={t('lock.title')}
      subtitle={t(hasPin ? 'lock.isOn' : 'lock.isOff')}
      onPress={() => go('Pin')}
    />
  );
}
