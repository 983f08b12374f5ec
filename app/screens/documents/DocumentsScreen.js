import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES, documentSummary, requiredTypes } from '../../../domain/documents/index.js';
import { ConflictNotices } from '../../components/ConflictNotices';
import { IconButton, Stack, TextField } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { later } from '../later';
import { TransferNotice } from '../pages/TransferNotice';
import { LatePaymentNotice } from '../payment/LatePaymentNotice';
import { ShowDocumentsButton } from '../show/ShowDocumentsButton';
import { AccountFullNotice } from './AccountFullNotice';
import { AddPapersButton } from './AddPapersButton';
import { CrossCheckList } from './CrossCheckList';
import { ListFooter } from './ListFooter';
import { OtherPapers } from './OtherPapers';
import { PaperGroup } from './PaperGroup';
import { ReadinessCard } from './ReadinessCard';

const SearchResults = later('SearchResults');

function Overview({ facts }) {
  const { t } = useTranslation();
  const required = requiredTypes(facts.profile);
  const group = (name, types) => (
    <PaperGroup
      testID={`documents-${name}`}
      title={t(`documents.list.${name}`)}
      summaries={types.map((type) => documentSummary(type, facts))}
      facts={facts}
    />
  );
  return (
    <>
      <AccountFullNotice testID="documents-accountFull" />
      <ConflictNotices testID="documents" />
      <TransferNotice />
      <LatePaymentNotice facts={facts} />
      <ReadinessCard facts={facts} />
      <CrossCheckList facts={facts} />
      {group('required', required)}
      <Deferred>
        <OtherPapers facts={facts} />
        {group(
          'others',
          DOCUMENT_TYPES.filter((type) => !required.includes(type)),
        )}
        <ListFooter />
      </Deferred>
    </>
  );
}

// Memoised and given a deferred query, so that a keystroke never waits for the rows.
const Content = memo(function Content({ query }) {
  const facts = useFacts();
  return query ? <SearchResults {...{ query, facts }} /> : <Overview facts={facts} />;
});

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query.trim());
  const header = (
    <Stack gap="$sm" paddingTop="$xs">
      <ShowDocumentsButton testID="documents-show" variant="primary" />
      <AddPapersButton />
      <TextField
        testID="documents-search"
        aria-label={t('documents.list.search')}
        placeholder={t('documents.list.search')}
        inputMode="search"
        autoCapitalize="none"
        value={query}
        onChange={setQuery}
        accessory={
          query ? (
            <IconButton
              testID="documents-search-clear"
              icon="close"
              label={t('documents.list.clearSearch')}
              onPress={() => setQuery('')}
            />
          ) : null
        }
      />
    </Stack>
  );
  return (
    <Page testID="documents-screen" title={t('documents.title')} header={header}>
      <Content query={searched} />
    </Page>
  );
}
