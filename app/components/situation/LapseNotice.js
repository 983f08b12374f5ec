import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../kit';
import { WhomToCall } from './ContactRow';

/** Most workers pay at a bank, so a patent that looks lapsed `mayBePaid` and only be missing a record. */
export function LapseNotice({ mayBePaid }) {
  const { t } = useTranslation();
  const topic = mayBePaid ? 'unpaid' : 'expired';
  return (
    <Notice
      testID="step-lapsed"
      tone="danger"
      title={t(`path.${topic}.title`)}
      text={t(`path.${topic}.text`)}
    >
      {mayBePaid ? <Text variant="label">{t('path.unpaid.advice')}</Text> : null}
      <WhomToCall trouble="stay" />
    </Notice>
  );
}
