import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { paperSummary } from '../../../domain/documents/index.js';
import { FoldingSection } from '../../components/kit';
import { PaperCard } from './PaperCard';

export function EarlierDocuments({ documents, situation }) {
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
        <PaperCard
          key={document.id}
          testID={`earlier-${document.id}`}
          summary={paperSummary(document, situation)}
          situation={situation}
          // Pushed, so that Back returns to this editor with its unsaved text.
          onPress={() => navigation.push('DocumentEdit', { type: document.type, id: document.id })}
        />
      ))}
    </FoldingSection>
  );
}
