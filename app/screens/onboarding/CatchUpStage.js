import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asksForPatent, catchUp, catchUpSchema } from '../../../domain/situation/catchingUp.js';
import { profileEdit } from '../../../domain/stay/entries.js';
import { Card, ChoiceField, DateField, PillButton, Text, TextField } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useLikelyDay } from '../../hooks/situation/useLikelyDay';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { useSituation } from '../../hooks/situation/useSituation';
import { Page } from '../../templates/Page';
import { FormField } from '../../components/profile/FormField';

function StepQuestion({ question: { id, kind, subject }, control }) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t(kind === 'applied' ? 'path.actions.applied' : 'path.states.done') },
    { value: false, label: t('onboarding.catchUp.notDone') },
  ];
  return (
    <FormField
      as={ChoiceField}
      name={`answers.${id}`}
      testID={`catch-up-${subject}`}
      label={t(`path.subjects.step.${subject}`)}
      {...{ control, options }}
    />
  );
}

/** The terms that ended before the worker had the app. What is left unanswered is asked on Home. */
export function CatchUpStage() {
  const { t } = useTranslation();
  const format = useFormat();
  const situation = useSituation();
  const isLikely = useLikelyDay();
  const [saveEdits, busy] = useSaveEdits();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(catchUpSchema(situation)),
    defaultValues: { issueDate: '', monthsPaid: '', examDay: '', answers: {} },
  });
  const { patent, questions, asksExamDay, edits } = catchUp(
    situation,
    useWatch({ control }),
    new Date().toISOString(),
  );
  const field = (name) => ({
    control,
    name,
    testID: `catch-up-${name}`,
    label: t(`onboarding.catchUp.${name}`),
  });

  const submit = handleSubmit(async ({ issueDate, examDay }) => {
    if (await isLikely(issueDate, examDay)) await saveEdits([...edits, profileEdit({ isCatchingUp: null })]);
  });

  return (
    <Page
      testID="catch-up"
      title={t('onboarding.catchUp.title')}
      subtitle={t('onboarding.catchUp.text')}
      footer={
        <PillButton
          testID="catch-up-submit"
          label={t('onboarding.profile.submit')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      {asksForPatent(situation) ? (
        <Card gap="$md">
          <FormField as={DateField} {...field('issueDate')} />
          <FormField
            as={TextField}
            {...field('monthsPaid')}
            inputMode="numeric"
            hint={t('documents.hints.monthsPaid')}
          />
          {patent ? (
            <Text
              testID="catch-up-paid-through"
              variant="label"
              tone={patent.standing === 'paid' ? 'brand' : 'danger'}
            >
              {t('documents.expiry.paidThrough', { day: format.day(patent.paidThrough) })}
            </Text>
          ) : null}
        </Card>
      ) : null}
      {questions.length > 0 || asksExamDay ? (
        <Card gap="$md">
          {questions.map((question) => (
            <StepQuestion key={question.id} {...{ question, control }} />
          ))}
          {asksExamDay ? <FormField as={DateField} {...field('examDay')} /> : null}
        </Card>
      ) : null}
    </Page>
  );
}
