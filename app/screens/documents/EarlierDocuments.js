import { useTranslation } from 'react-i18next';
import { documentExpiry, documentValues } from '../../../domain/documents/index.js';
import { FoldingSection, ListRow } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { usePages } from '../../hooks/usePages';
import { PageTiles } from '../pages/PageTiles';

function EarlierPages({ documentId }) {
  return <PageTiles pages={usePages(documentId)} />;
}

export function EarlierDocuments({ documents, payments }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (documents.length === 0) return null;
  return (
    <FoldingSection
      testID="document-earlier"
      title={t('documents.edit.earlier')}
      badge={String(documents.length)}
    >
      {documents.map((document) => {
        const { series, number, address, employerName } = documentValues(document);
        const name = [series, number, address, employerName].filter(Boolean).join(' ');
        const expiry = documentExpiry(document, payments);
        return (
          <ListRow
            key={document.id}
            title={name || t(`documents.types.${document.type}`)}
            subtitle={expiry && t('documents.expiry.ended', { day: format.day(expiry) })}
          >
            <EarlierPages documentId={document.id} />
          </ListRow>
        );
      })}
    </FoldingSection>
  );
}
