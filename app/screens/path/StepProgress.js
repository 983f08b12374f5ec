import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applicationEdits,
  applicationUndoEdits,
  dayEdits,
  examDayEdits,
  repeatUndoEdits,
} from '../../../domain/path/edits.js';
import { Card, PillButton, Text } from '../../components/kit';
import { WhomToCall } from '../../components/situation/ContactRow';
import { DayDialog } from '../../components/situation/DayDialog';
import { StayAnswer } from '../../components/situation/StayAnswer';
import { useFormat } from '../../hooks/useFormat';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';

/** A button that asks for a day. */
function DayButton({ testID, label, title = label, day, editsFor }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <PillButton testID={testID} variant="outline" label={label} onPress={() => setAsking(true)} />
      {isAsking ? (
        <DayDialog {...{ title, editsFor }} initialDay={day} onClose={() => setAsking(false)} />
      ) : null}
    </>
  );
}

/** The day on which something happened, which `editsFor` lets the worker give or correct. */
function DatedFact({ name, day, editsFor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t(day ? 'path.actions.changeDay' : 'path.actions.addDay');
  return (
    <>
      {day ? <Text variant="label">{t(`path.happened.${name}`, { day: format.day(day) })}</Text> : null}
      {editsFor ? <DayButton testID="step-day" {...{ label, day, editsFor }} /> : null}
    </>
  );
}

function UndoButton({ edits }) {
  const { t } = useTranslation();
  const [saveEdits] = useSaveEdits();
  return (
    <PillButton
      testID="step-undo"
      variant="ghost"
      icon="undo"
      label={t('path.actions.mistake')}
      onPress={() => saveEdits(edits())}
    />
  );
}

function Application({ step: { kind, application }, situation }) {
  const { t } = useTranslation();
  const { state, day } = application;
  const adviceKey = situation.stay.standing === 'over' ? 'stay.standing.over' : `home.stay.${state}.text`;
  return (
    <Card testID="step-application">
      {kind === 'patent' ? <StayAnswer situation={situation} /> : null}
      {kind === 'patent' ? <Text>{t(adviceKey)}</Text> : null}
      {kind !== 'patent' && state === 'refused' ? <Text>{t('path.refused')}</Text> : null}
      {situation.stay.standing === 'over' ? <WhomToCall trouble="stay" /> : null}
      <DatedFact name={state} day={day} editsFor={(given) => dayEdits(situation, kind, given)} />
      {state === 'waiting' ? (
        <DayButton
          testID="step-refused"
          label={t('path.actions.refused')}
          day={situation.today}
          editsFor={(given) => applicationEdits(situation, kind, 'refused', given)}
        />
      ) : null}
      <UndoButton edits={() => applicationUndoEdits(situation, kind)} />
    </Card>
  );
}

/** What has happened in a step so far, and on which day. */
export function StepProgress({ step, situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, doneBy, doneOn, proof } = step;
  const { lastExam } = situation;
  if (step.application) return <Application {...{ step, situation }} />;
  if (kind === 'repeatMedical' && lastExam?.day) {
    return (
      <Card testID="step-last-exam">
        <DatedFact
          name="exam"
          day={lastExam.day}
          editsFor={lastExam.kind && ((day) => examDayEdits(situation, day))}
        />
        {lastExam.kind === kind ? <UndoButton edits={() => repeatUndoEdits(situation)} /> : null}
      </Card>
    );
  }
  if (kind === 'registration' && proof?.phase === 'valid') {
    return (
      <Card testID="step-extension">
        <Text variant="subheading">{t('path.extension.title')}</Text>
        <Text>{t('path.extension.text', { day: format.day(proof.expiryDate) })}</Text>
      </Card>
    );
  }
  if (!doneBy) return null;
  return (
    <Card testID="step-outcome">
      <Text tone="muted">{t(`path.doneBy.${doneBy}`)}</Text>
      <DatedFact
        name="done"
        day={doneOn}
        editsFor={doneBy === 'worker' && ((day) => dayEdits(situation, kind, day))}
      />
    </Card>
  );
}
