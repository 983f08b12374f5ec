import { useTranslation } from 'react-i18next';
import {
  MAIN_TYPES,
  paperInUse,
  officialName,
  otherDocuments,
  paperSummary,
} from '../../../domain/documents/index.js';
import { matchesSearch, searchableValues } from '../../../domain/documents/search.js';
import { trashedPapers } from '../../../domain/documents/trash.js';
import { latestReceipts } from '../../../domain/payments/index.js';
import { transliterate } from '../../../domain/transliterate.js';
import { EmptyState } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { FoundReceipts } from './FoundReceipts';
import { PaperGroup } from './PaperGroup';
import { paperTitle } from '../../components/papers/wording';

/** The rows of the list, and then every replaced document. */
function allSummaries(situation) {
  const inUse = [
    ...MAIN_TYPES.map((type) => paperInUse(type, situation)),
    ...otherDocuments(situation).map((paper) => paperSummary(paper, situation)),
  ];
  const isEarlier = (paper) => !paper.trashedAt && !inUse.some(({ document }) => document === paper);
  return [...inUse, ...situation.documents.filter(isEarlier).map((paper) => paperSummary(paper, situation))];
}

export function SearchResults({ query, situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  function textsOf({ type, document }) {
    const nameRu = officialName(document ?? { type });
    const names = [t(`documents.types.${type}`), nameRu, transliterate(nameRu)];
    return document ? [...names, paperTitle(t, document), ...searchableValues(document)] : names;
  }
  const receiptTexts = ({ paidOn, amountMinor, operationId = '' }) => [
    ...['receipt', 'patent'].flatMap((type) => textsOf({ type })),
    'чек',
    format.day(paidOn),
    paidOn.split('-').reverse().join('.'),
    amountMinor ? format.money(amountMinor) : '',
    operationId,
  ];
  const receipts = latestReceipts(situation).filter((payment) => matchesSearch(query, receiptTexts(payment)));
  const found = allSummaries(situation).filter((summary) => matchesSearch(query, textsOf(summary)));
  const trashed = trashedPapers(situation).filter((document) =>
    matchesSearch(query, textsOf({ type: document.type, document })),
  );
  const number = found.length + trashed.length;
  if (number + receipts.length === 0)
    return <EmptyState testID="documents-notFound" icon="search" text={t('common.nothingFound')} />;
  return (
    <>
      {number > 0 ? (
        <PaperGroup
          testID="documents-found"
          title={t('documents.list.found', { number })}
          summaries={found}
          trashed={trashed}
          situation={situation}
        />
      ) : null}
      {receipts.length > 0 ? <FoundReceipts payments={receipts} /> : null}
    </>
  );
}
