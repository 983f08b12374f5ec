import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAIN_TYPES, paperInUse, requiredTypes } from '../../../domain/documents/index.js';
import { missedFromTrash } from '../../../domain/documents/trash.js';
import { ConflictNotices } from '../../components/ConflictNotices';
import { IconButton, Stack, TextField } from '../../components/kit';
import { useSituation } from '../../hooks/situation/useSituation';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { TransferNotice } from '../../components/pages/TransferNotice';
import { LatePaymentNotice } from '../../components/situation/LatePaymentNotice';
import { ShowDocumentsButton } from '../../components/papers/ShowDocumentsButton';
import { AccountFullNotice } from './AccountFullNotice';
import { AddPapersButton } from './AddPapersButton';
import { CrossCheckList } from './CrossCheckList';
import { ListFooter } from './ListFooter';
import { OtherPapers } from './OtherPapers';
import { PaperGroup } from './PaperGroup';
import { ReadinessCard } from './ReadinessCard';
import { SearchResults } from './SearchResults';

function Overview({ situation }) {
  const { t } = useTranslation();
  const required = requiredTypes(situation.profile);
  const group = (name, types) => (
    <PaperGroup
      testID={`documents-${name}`}
      title={t(`documents.list.${name}`)}
      summaries={types.map((type) => paperInUse(type, situation))}
      trashed={missedFromTrash(situation, types)}
      situation={situation}
    />
  );
  return (
    <>
      <AccountFullNotice testID="documents-accountFull" />
      <ConflictNotices testID="documents" />
      <TransferNotice />
      <LatePaymentNotice situation={situation} />
      <ReadinessCard situation={situation} />
      <CrossCheckList situation={situation} />
      {group('required', required)}
      <Deferred>
        <OtherPapers situation={situation} />
        {group(
          'others',
          MAIN_TYPES.filter((type) => !required.includes(type)),
        )}
        <ListFooter />
      </Deferred>
    </>
  );
}

// Memoised and given a deferred query, so that a keystroke never waits for the rows.
const Content = memo(function Content({ query }) {
  const situation = useSituation();
  return query ? <SearchResults {...{ query, situation }} /> : <Overview situation={situation} />;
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
