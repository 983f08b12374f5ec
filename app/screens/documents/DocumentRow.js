import { useTranslation } from 'react-i18next';
import {
  documentValues,
  isReplaced,
  needsPassportInstead,
  nextDocumentId,
} from '../../../domain/documents/index.js';
import { ListRow, Text } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useDelivery } from '../../hooks/useDelivery';
import { useLostVersions } from '../../hooks/useLostVersions';
import { usePages } from '../../hooks/usePages';
import { ExpiryLine } from './ExpiryLine';
import { PaperPicture } from './PaperPicture';
import { fieldList, paperDetail, paperTitle, russianName, statusBadge } from './wording';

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

export function DocumentRow({ summary, facts: { documents, profile }, onPress, testID }) {
  const { t } = useTranslation();
  const { type, document, status } = summary;
  const paper = document ?? { type };
  // Pages can be photographed before anything is typed.
  const id = document?.id ?? nextDocumentId(documents, type);
  const pages = usePages(id);
  const delivery = useDelivery(id, pages);
  const { versions } = useLostVersions(document);
  const isEarlier = Boolean(document) && isReplaced(documents, document);
  const takesIdCard = !document && type === 'passport' && profile.status === 'eaeu';
  return (
    <ListRow
      testID={testID}
      leading={<PaperPicture paper={paper} page={pages[0]} />}
      title={takesIdCard ? t('documents.list.passportOrId') : paperTitle(t, paper)}
      subtitle={[russianName(t, paper), document && paperDetail(document)].filter(Boolean).join(' · ')}
      badge={statusBadge(t, isEarlier ? 'replaced' : status)}
      onPress={onPress}
    >
      <ExpiryLine summary={summary} isQuiet={isEarlier} />
      <Line>{status === 'partial' && !isEarlier && whyPartial(t, summary, profile)}</Line>
      <Line tone="warning">{versions.some(({ isNew }) => isNew) && t('documents.lost.row')}</Line>
      {delivery ? (
        <SyncBadge
          testID={`${testID}-${delivery}`}
          state={delivery}
          detail={pages.length > 0 && t('documents.list.pages', { number: pages.length })}
        />
      ) : null}
    </ListRow>
  );
}
