import { useTranslation } from 'react-i18next';
import { DESTINATIONS } from '../../services/platform/fileDestinations';
import { useConfirm } from '../useConfirm';

const ICONS = { folder: 'download', printer: 'printer', app: 'upload' };

/** Gives a function that asks where a file should go, if there is a choice. It resolves to false on Cancel. */
export function useFileDestination({ isPrintable }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const choices = DESTINATIONS.filter((value) => isPrintable || value !== 'printer').map((value) => ({
    value,
    icon: ICONS[value],
    label: t(`backup.destination.${value}`),
  }));
  return async () =>
    choices.length === 1 ? choices[0].value : confirm({ title: t('backup.destination.title'), choices });
}
