import { useTranslation } from 'react-i18next';
import {
  documentValues,
  isReplaced,
  needsPassportInstead,
  nextDocumentId,
} from '../../../domain/documents/index.js';
import { Badge, ListRow, Row, Text } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useConflicts } from '../../hooks/sync/useConflicts';
import { useDelivery } from '../../hooks/useDelivery';
import { usePages } from '../../hooks/usePages';
import { ExpiryLine } from './ExpiryLine';
import { PaperPicture } from '../../components/papers/PaperPicture';
import {
  fieldList,
  pageCount,
  paperDetail,
  placeTitle,
  russianName,
  statusBadge,
  unusedStatus,
} from '../../components/papers/wording';

function whyPartial(t, { document, emptyFields }, profile) {
  if (needsPassportInstead(documentValues(document), profile)) return t('documents.warnings.needsPassport');
  return emptyFields.length > 0 && t('documents.list.toFill', { fields: fieldList(t, emptyFields) });
}

const Line = ({ tone = 'muted', children }) =>
  children ? (
    <Text variant="caption" tone={tone}>
      {children}
    </Text>
  ) : null;

export function DocumentRow({ summary, facts, isRuledOff, onPress, testID }) {
  const { documents, profile } = facts;
  const { t } = useTranslation();
  const { type, document } = summary;
  const paper = document ?? { type };
  // Pages can be photographed before anything is typed.
  const id = document?.id ?? nextDocumentId(documents, type);
  const pages = usePages(id);
  const status = !document && pages.length > 0 ? 'partial' : summary.status;
  const delivery = useDelivery(id, pages);
  const hasConflict = useConflicts({ kind: 'document', id }).open.length > 0;
  const isEarlier = Boolean(document) && isReplaced(facts, document);
  // A series stays on one line with its number.
  const detail = document && paperDetail(document)?.replace(/ (?=\d)/g, '\u00a0');
  const details = [russianName(t, paper), detail, pageCount(t, pages)];
  return (
    <ListRow
      testID={testID}
      leading={<PaperPicture paper={paper} page={pages[0]} />}
      title={placeTitle(t, summary, profile)}
      subtitle={details.filter(Boolean).join(' · ')}
      {...{ isRuledOff, onPress }}
    >
      <Row flexWrap="wrap" columnGap="$sm" rowGap={2}>
        <Badge {...statusBadge(t, isEarlier ? unusedStatus(summary) : status)} />
        {delivery ? (
          <SyncBadge
            testID={`${testID}-${delivery}`}
            state={delivery}
            label={delivery === 'synced' ? t('documents.list.synced') : null}
          />
        ) : null}
      </Row>
      <ExpiryLine summary={summary} isQuiet={isEarlier} />
      <Line>{status === 'partial' && !isEarlier && whyPartial(t, summary, profile)}</Line>
      <Line tone="warning">{hasConflict && t('conflicts.row')}</Line>
    </ListRow>
  );
}
