import { useTranslation } from 'react-i18next';
import { CV_QUESTIONS, jobChanges, jobsOf } from '../../../domain/cv/index.js';
import { QUESTIONS } from '../../../domain/forms/index.js';
import { Notice } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { usePaperwork } from '../../hooks/forms/usePaperwork';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { DraftFooter } from '../../components/forms/DraftFooter';
import { QuestionSheet } from '../../templates/forms/QuestionSheet';
import { useKeeping } from '../../hooks/forms/useKeeping';
import { JobList } from './JobList';

const ASKED = CV_QUESTIONS.map((name) => QUESTIONS[name]);

export default function CvScreen({ route }) {
  const { t } = useTranslation();
  const go = useGo();
  const situation = usePaperwork();
  const { keep, hasFailed } = useKeeping(situation);
  const present = t('cv.present');
  return (
    <Page
      testID="cv-editor"
      footer={
        <DraftFooter
          testID="cv-next"
          icon="eye"
          label={t('forms.preview')}
          {...{ keep, hasFailed }}
          onDone={() => go('CvPreview')}
        />
      }
    >
      <Notice text={t('cv.intro')} />
      <QuestionSheet questions={ASKED} situation={situation} focus={route.params?.focus} onChange={keep} />
      <Deferred>
        <JobList
          startingJobs={jobsOf(situation, present)}
          onChange={(jobs) => keep(jobChanges(jobs, situation, present))}
        />
      </Deferred>
    </Page>
  );
}
