import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useGo } from '../../hooks/useGo';
import { useTrash } from '../../hooks/documents/useTrash';
import { EarlierDocuments } from './EarlierDocuments';

/** The end of the editor, once its document is saved. */
export function SavedActions({ edition: { document, earlier }, situation, onDeleted }) {
  const { t } = useTranslation();
  const { trashDocument } = useTrash();
  const go = useGo();
  const confirm = useConfirm();
  const [attempt] = useAttempt();

  async function remove() {
    const consequences = earlier.length > 0 ? ['deleteText', 'deleteBringsBack'] : ['deleteText'];
    const agreed = await confirm({
      title: t('documents.edit.deleteTitle'),
      message: consequences.map((key) => t(`documents.edit.${key}`)).join(' '),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed && (await attempt(() => trashDocument(document), t('documents.edit.deleted')))) onDeleted();
  }

  return (
    <>
      <EarlierDocuments documents={earlier} situation={situation} />
      <PillButton
        testID="document-pdf"
        variant="outline"
        icon="download"
        label={t('backup.pdf.title')}
        onPress={() => go('DocumentsPdf', { id: document.id })}
      />
      <PillButton
        testID="document-delete"
        variant="danger"
        icon="trash"
        label={t('common.delete')}
        onPress={remove}
      />
    </>
  );
}
