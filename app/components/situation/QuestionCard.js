import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { examDayEdits } from '../../../domain/path/edits.js';
import { answerEdits, isYesOrNo } from '../../../domain/situation/answers.js';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { Card, PillButton, Row, Stack, Text } from '../kit';
import { DayDialog } from './DayDialog';

const ABOUT_STEPS = ['stepDone', 'applied'];

function titleKeyOf({ kind, subject }) {
  if (!subject) return null;
  return ABOUT_STEPS.includes(kind) ? `path.subjects.step.${subject}` : `documents.types.${subject}`;
}

function routeOf({ kind, subject, day }, { entryDate, leftOn }) {
  if (kind === 'entryDate') return ['Settings', { section: 'profile' }];
  if (kind === 'otherEntry' && day > (entryDate ?? leftOn)) return ['Change', { name: 'back', day }];
  return ['DocumentEdit', { type: subject }];
}

function YesOrNo({ question, situation }) {
  const { t } = useTranslation();
  const go = useGo();
  const [saveEdits, busy] = useSaveEdits();
  const { id, kind, subject, refId } = question;
  function answer(isYes) {
    if (isYes && kind === 'renewal') return go('DocumentEdit', { type: subject, id: refId, renew: true });
    return saveEdits(answerEdits(situation, question, isYes, new Date().toISOString()));
  }
  return (
    <Row gap="$sm">
      {['yes', 'no'].map((word) => (
        <Stack key={word} flex={1}>
          <PillButton
            testID={`question-${id}-${word}`}
            variant="outline"
            label={t(`changes.${word}`)}
            disabled={busy}
            onPress={() => answer(word === 'yes')}
          />
        </Stack>
      ))}
    </Row>
  );
}

function AnswerButton({ question, situation }) {
  const { t } = useTranslation();
  const go = useGo();
  const [isAsking, setAsking] = useState(false);
  const { id, kind } = question;
  return (
    <>
      <PillButton
        testID={`question-${id}-answer`}
        variant="outline"
        label={t(`home.answers.${kind}`)}
        onPress={() => (kind === 'examDay' ? setAsking(true) : go(...routeOf(question, situation)))}
      />
      {isAsking ? (
        <DayDialog
          title={t('home.questions.examDay')}
          editsFor={(day) => examDayEdits(situation, day)}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}

export function QuestionCard({ question, situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const titleKey = titleKeyOf(question);
  const Answers = isYesOrNo(question) ? YesOrNo : AnswerButton;
  return (
    <Card testID={`question-${question.id}`}>
      {titleKey ? <Text variant="label">{t(titleKey)}</Text> : null}
      <Text>{t(`home.questions.${question.kind}`, { day: question.day && format.day(question.day) })}</Text>
      <Answers {...{ question, situation }} />
    </Card>
  );
}
