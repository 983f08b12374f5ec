import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { paperSummary } from '../../../domain/documents/index.js';
import { FoldingSection } from '../../components/kit';
import { DocumentRow } from './DocumentRow';

export function EarlierDocuments({ documents, facts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (documents.length === 0) return null;
  return (
    <FoldingSection
      testID="document-earlier"
      title={t('documents.edit.earlier')}
      badge={String(documents.length)}
    >
      {documents.map((document) => (
        <DocumentRow
          key={document.id}
          testID={`earlier-${document.id}`}
          summary={paperSummary(document, facts)}
          facts={facts}
          // Pushed, so that Back returns to this editor with its unsaved text.
          onPress={() => navigation.push('DocumentEdit', { type: document.type, id: document.id })}
        />
      ))}
    </FoldingSection>
  );
}
