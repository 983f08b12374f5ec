import { useTranslation } from 'react-i18next';
import { EmptyState, PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { Page } from '../../templates/Page';

export function NoSuchDocument({ isInTrash }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Page testID="document-gone">
      {isInTrash ? (
        <EmptyState icon="trash" text={t('documents.edit.inTrash')}>
          <PillButton label={t('documents.trash.title')} onPress={() => go('Trash')} />
        </EmptyState>
      ) : (
        <EmptyState icon="documents" text={t('documents.edit.unknownType')}>
          <PillButton label={t('documents.title')} onPress={() => go('Documents')} />
        </EmptyState>
      )}
    </Page>
  );
}
