import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fillForm } from '../../../domain/forms/index.js';
import { Notice } from '../../components/kit';
import { usePaperwork } from '../../hooks/usePaperwork';
import { Page } from '../../templates/Page';
import { DraftFooter } from './DraftFooter';
import { QuestionSheet } from './QuestionSheet';
import { useKeeping } from './useKeeping';
import { withTemplate } from './withTemplate';

export default withTemplate(function FormAnswersScreen({ template, focus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = usePaperwork();
  const { keep, hasFailed } = useKeeping(facts);
  return (
    <Page
      testID="form-answers"
      footer={
        <DraftFooter
          testID="answers-done"
          label={t('common.done')}
          {...{ keep, hasFailed }}
          onDone={() => navigation.popTo('Form', { template })}
        />
      }
    >
      <Notice text={t('forms.answersIntro')} />
      <QuestionSheet questions={fillForm(template, facts).questions} onChange={keep} {...{ facts, focus }} />
    </Page>
  );
});
