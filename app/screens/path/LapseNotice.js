import { useTranslation } from 'react-i18next';
import { currentDocument } from '../../../domain/documents/index.js';
import { patentCover } from '../../../domain/patent/index.js';
import { Notice, Text } from '../../components/kit';

/** Most workers pay at a bank, so a patent that looks lapsed may only be missing a record. */
export function mayBePaidElsewhere({ documents, payments, today }) {
  const cover = patentCover(currentDocument(documents, 'patent'), payments);
  return Boolean(cover) && cover.lastPossibleDay >= today;
}

export function LapseNotice({ step, facts }) {
  const { t } = useTranslation();
  const mayBePaid = step.kind === 'patent' && mayBePaidElsewhere(facts);
  const topic = mayBePaid ? 'unpaid' : 'expired';
  return (
    <Notice
      testID="step-lapsed"
      tone="danger"
      title={t(`path.${topic}.title`)}
      text={t(`path.${topic}.text`)}
    >
      {mayBePaid ? <Text variant="label">{t('path.unpaid.advice')}</Text> : null}
    </Notice>
  );
}
