import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES, documentSummary, requiredTypes } from '../../../domain/documents/index.js';
import { Card, Stack, Text } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { useGo } from '../../hooks/useGo';
import { Page } from '../../templates/Page';
import { TransferNotice } from '../pages/TransferNotice';
import { ShowDocumentsButton } from '../show/ShowDocumentsButton';
import { CrossCheckNotices } from './CrossCheckNotices';
import { DocumentRow } from './DocumentRow';
import { ReadinessCard } from './ReadinessCard';

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const facts = useFacts();
  const go = useGo();
  const required = requiredTypes(facts.profile);
  const groups = { required, others: DOCUMENT_TYPES.filter((type) => !required.includes(type)) };
  const open = ({ type }) => go('DocumentEdit', { type });

  return (
    <Page
      testID="documents-screen"
      title={t('documents.title')}
      header={<ShowDocumentsButton testID="documents-show" />}
    >
      <TransferNotice />
      <ReadinessCard facts={facts} onOpen={open} />
      <CrossCheckNotices facts={facts} />
      {Object.entries(groups).map(([group, types]) => (
        <Stack key={group} testID={`documents-${group}`} gap="$sm">
          <Text variant="subheading">{t(`documents.list.${group}`)}</Text>
          <Card gap="$md">
            {types.map((type) => (
              <DocumentRow
                key={type}
                testID={`document-${type}`}
                summary={documentSummary(type, facts)}
                profile={facts.profile}
                onPress={() => open({ type })}
              />
            ))}
          </Card>
        </Stack>
      ))}
    </Page>
  );
}
