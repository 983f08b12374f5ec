import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fillForm } from '../../../domain/forms/index.js';
import { Notice } from '../../components/kit';
import { usePaperwork } from '../../hooks/forms/usePaperwork';
import { Page } from '../../templates/Page';
import { DraftFooter } from '../../components/forms/DraftFooter';
import { QuestionSheet } from '../../templates/forms/QuestionSheet';
import { useKeeping } from '../../hooks/forms/useKeeping';
import { withTemplate } from './withTemplate';

export default withTemplate(function FormAnswersScreen({ template, focus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const situation = usePaperwork();
  const { keep, hasFailed } = useKeeping(situation);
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
      <QuestionSheet
        questions={fillForm(template, situation).questions}
        onChange={keep}
        {...{ situation, focus }}
      />
    </Page>
  );
});
