import { useTranslation } from 'react-i18next';
import { DOCUMENT_SPECS } from '../../../domain/documents/index.js';
import { OFFICE_NAMES_RU, STEP_KINDS } from '../../../domain/path/kinds.js';
import { feeFor } from '../../../domain/path/places.js';
import { Card, ListRow, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { russianBeside } from '../../i18n/russianBeside';

function Fee({ fee }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!fee) return null;
  return (
    <ListRow
      testID="step-fee"
      icon="wallet"
      title={fee.amountKopecks ? t('path.fee', { amount: format.money(fee.amountKopecks) }) : t('path.free')}
      subtitle={t('path.feeDate', { date: format.sourceDate(fee.sourceDate) })}
    />
  );
}

/** What a step is, where it is done and for how much, and what the app has for it. */
export function AboutStep({ step: { kind, checklist, precedesPatent, state }, situation }) {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const { office, form, paper, hasPractice } = STEP_KINDS[kind];
  const link = (name, icon, title, ...route) => (
    <ListRow testID={`step-${name}`} icon={icon} title={title} onPress={() => go(...route)} />
  );
  return (
    <Card>
      <Text>{t(`path.about.${kind}`)}</Text>
      {precedesPatent && state !== 'done' ? <Text variant="label">{t('path.precedesPatent')}</Text> : null}
      {office ? (
        <ListRow
          icon="mapPin"
          title={t(`path.offices.${office}`)}
          subtitleLang="ru"
          subtitle={russianBeside(i18n, OFFICE_NAMES_RU[office])}
        />
      ) : null}
      <Fee fee={feeFor(kind, situation)} />
      {hasPractice ? link('prepare', 'exam', t('exam.prepare'), 'Exam') : null}
      {form ? link('form', 'form', t(`forms.names.${form}`), 'Form', { template: form }) : null}
      {checklist.some(({ id }) => id === 'photo')
        ? link('photo', 'portrait', t('photo.title'), 'Photo')
        : null}
      {kind === 'patent' ? link('payment', 'receipt', t('payment.title'), 'Payment') : null}
      {paper ? (
        <ListRow
          testID="step-document"
          icon="documents"
          title={t('path.openDocument', { document: t(`documents.types.${paper}`) })}
          subtitleLang="ru"
          subtitle={russianBeside(i18n, DOCUMENT_SPECS[paper].nameRu)}
          onPress={() => go('DocumentEdit', { type: paper })}
        />
      ) : null}
    </Card>
  );
}
