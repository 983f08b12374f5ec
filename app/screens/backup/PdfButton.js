import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

/** With a `documentId`, that document comes ticked. */
export function PdfButton({ documentId }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <PillButton
      testID={documentId ? 'document-pdf' : 'documents-pdf'}
      variant="outline"
      icon="download"
      label={t('backup.pdf.title')}
      onPress={() => go('DocumentsPdf', documentId && { id: documentId })}
    />
  );
}
