import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { useTrash } from '../../hooks/useTrash';
import { PdfButton } from '../backup/PdfButton';

/** What can be done with the vault as a whole. */
export function ListFooter() {
  const { t } = useTranslation();
  const go = useGo();
  const { length } = useTrash().items;
  const title = t('documents.trash.title');
  return (
    <>
      <PdfButton />
      <PillButton
        testID="documents-trash"
        variant="ghost"
        icon="trash"
        label={length > 0 ? `${title} (${length})` : title}
        onPress={() => go('Trash')}
      />
    </>
  );
}
