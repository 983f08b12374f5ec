import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components/kit';
import { useConflicts } from '../../hooks/sync/useConflicts';
import { useGo } from '../../hooks/useGo';
import { useTrash } from '../../hooks/documents/useTrash';
import { PinRow } from '../../components/PinRow';

/** What can be done with the vault as a whole. */
export function ListFooter() {
  const { t } = useTranslation();
  const go = useGo();
  const { length } = useTrash().items;
  const { open, settled } = useConflicts();
  const trash = t('documents.trash.title');
  const row = (name, icon, title, route) => (
    <ListRow testID={`documents-${name}`} {...{ icon, title }} onPress={() => go(route)} />
  );
  return (
    <Card paddingVertical="$sm">
      {row('pdf', 'download', t('backup.pdf.title'), 'DocumentsPdf')}
      {row('share', 'qrCode', t('share.title'), 'Share')}
      <PinRow testID="documents-pin" />
      {open.length + settled.length > 0 ? row('versions', 'undo', t('conflicts.title'), 'Conflicts') : null}
      {row('trash', 'trash', length > 0 ? `${trash} (${length})` : trash, 'Trash')}
    </Card>
  );
}
