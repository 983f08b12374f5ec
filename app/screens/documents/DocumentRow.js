import { useTranslation } from 'react-i18next';
import { documentValues, needsPassportInstead } from '../../../domain/documents/index.js';
import { ListRow, Text } from '../../components/kit';
import { PageStrip } from '../pages/PageStrip';
import { ExpiryLine } from './ExpiryLine';
import { fieldList, russianName, statusBadge } from './wording';

const ICONS = {
  passport: 'passport',
  visa: 'visa',
  migrationCard: 'card',
  registration: 'building',
  workPermit: 'briefcase',
  patent: 'briefcase',
  insurance: 'shield',
  contract: 'contract',
};

function whyPartial(t, { document, emptyFields }, profile) {
  if (needsPassportInstead(documentValues(document), profile)) return t('documents.warnings.needsPassport');
  return emptyFields.length > 0 && t('documents.list.toFill', { fields: fieldList(t, emptyFields) });
}

export function DocumentRow({ summary, profile, onPress, testID }) {
  const { t } = useTranslation();
  const { type, status, expiryDate } = summary;
  const reason = status === 'partial' && whyPartial(t, summary, profile);
  return (
    <ListRow
      testID={testID}
      icon={ICONS[type]}
      title={t(`documents.types.${type}`)}
      subtitle={russianName(t, type)}
      badge={statusBadge(t, status)}
      onPress={onPress}
    >
      <ExpiryLine type={type} expiryDate={expiryDate} />
      {reason ? (
        <Text variant="caption" tone="muted">
          {reason}
        </Text>
      ) : null}
      <PageStrip documentId={summary.document?.id ?? `${type}-1`} />
    </ListRow>
  );
}
