import { useTranslation } from 'react-i18next';
import { DOCUMENT_SPECS } from '../../../domain/documents/index.js';
import { Card, ListRow, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { PaperworkLinks } from './PaperworkLinks';
import { OFFICE_NAMES_RU, russianBeside, STEP_SIGNS } from './signage';

export function AboutStep({ step: { kind, documentType, checklist } }) {
  const { t, i18n } = useTranslation();
  const go = useGo();
  const { office } = STEP_SIGNS[kind];
  return (
    <Card>
      <Text>{t(`path.about.${kind}`)}</Text>
      {office ? (
        <ListRow
          icon="mapPin"
          title={t(`path.offices.${office}`)}
          subtitleLang="ru"
          subtitle={russianBeside(i18n, OFFICE_NAMES_RU[office])}
        />
      ) : null}
      {kind === 'exam' || kind === 'examCertificate' ? (
        <ListRow testID="step-prepare" icon="exam" title={t('exam.prepare')} onPress={() => go('Exam')} />
      ) : null}
      <PaperworkLinks {...{ kind, checklist }} />
      {kind === 'patent' ? (
        <ListRow
          testID="step-payment"
          icon="wallet"
          title={t('payment.title')}
          onPress={() => go('Payment')}
        />
      ) : null}
      {documentType ? (
        <ListRow
          testID="step-document"
          icon="documents"
          title={t('path.openDocument', { document: t(`documents.types.${documentType}`) })}
          subtitleLang="ru"
          subtitle={russianBeside(i18n, DOCUMENT_SPECS[documentType].nameRu)}
          onPress={() => go('DocumentEdit', { type: documentType })}
        />
      ) : null}
    </Card>
  );
}
