import { useTranslation } from 'react-i18next';
import { crossChecks } from '../../../domain/documents/crossChecks.js';
import { Notice, PillButton } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';

export function CrossCheckNotices({ facts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const formats = { expiryDate: format.day, region: format.region, citizenship: format.country };
  return crossChecks(facts).map(({ kind, type, field, value }) => (
    <Notice
      key={kind}
      testID={`check-${kind}`}
      tone="warning"
      title={t(`documents.checks.${kind}.title`)}
      text={t(`documents.checks.${kind}.text`, { value: formats[field]?.(value) })}
    >
      <PillButton
        testID={`check-${kind}-open`}
        variant="ghost"
        icon="edit"
        label={t(`documents.types.${type}`)}
        onPress={() => go('DocumentEdit', { type, focus: field })}
      />
    </Notice>
  ));
}
