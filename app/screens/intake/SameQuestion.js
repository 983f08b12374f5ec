import { useTranslation } from 'react-i18next';
import { paperDetail } from '../../components/papers/wording';
import { useFormat } from '../../hooks/useFormat';
import { YesOrNo } from './YesOrNo';

/** Asks whether a paper is its saved `twin`, where their values leave that open. */
export function SameQuestion({ item: { twin, answers }, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const until = twin.expiryDate && `${t('documents.fields.expiryDate')} ${format.day(twin.expiryDate)}`;
  const saved = [paperDetail(twin), until].filter(Boolean).join(' · ');
  return (
    <YesOrNo
      testID="item-same"
      label={t('intake.same.question')}
      hint={saved && t('scan.rescan.before', { value: saved })}
      yes={{ label: t('intake.same.yes') }}
      no={{ label: t('intake.same.no') }}
      value={answers.isSame}
      onChange={(isSame) => onAnswer({ isSame })}
    />
  );
}
