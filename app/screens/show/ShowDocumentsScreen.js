import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES, documentSummary } from '../../../domain/documents/index.js';
import { russianName } from '../../../domain/russian/index.js';
import { EmptyState, PillButton, Row, Text } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { useGo } from '../../hooks/useGo';
import { Page } from '../../templates/Page';
import { RUSSIAN } from './russian';
import { ShownDocument } from './ShownDocument';

/** Only the worker can act on an empty vault, so this is in the worker's language. */
function NothingToShow() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Page testID="show-empty">
      <EmptyState icon="documents" text={t('documents.show.empty')}>
        <PillButton label={t('documents.title')} onPress={() => go('Documents')} />
      </EmptyState>
    </Page>
  );
}

export default function ShowDocumentsScreen({ navigation }) {
  const facts = useFacts();
  const [chosenType, choose] = useState(null);
  useLayoutEffect(() => {
    navigation.setOptions({ title: RUSSIAN.title });
  }, [navigation]);

  const papers = DOCUMENT_TYPES.map((type) => documentSummary(type, facts)).filter(
    ({ document }) => document,
  );
  if (papers.length === 0) return <NothingToShow />;

  const shown = papers.find(({ type }) => type === chosenType) ?? papers[0];
  const picker = (
    <Row flexWrap="wrap" gap="$xs">
      {papers.map(({ type, document, status }) => (
        <PillButton
          key={type}
          testID={`show-${type}`}
          label={russianName(document)}
          icon={status === 'expired' ? 'alert' : undefined}
          variant={type === shown.type ? 'primary' : 'outline'}
          aria-selected={type === shown.type}
          onPress={() => choose(type)}
        />
      ))}
    </Row>
  );
  return (
    <Page testID="show-screen" header={picker} footer={<Text textAlign="center">{RUSSIAN.copies}</Text>}>
      <ShownDocument summary={shown} />
    </Page>
  );
}
