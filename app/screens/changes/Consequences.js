import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CHANGES, changeSchema } from '../../../domain/events/changes.js';
import { stepOf } from '../../../domain/path/index.js';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { situationAfter } from '../../../domain/situation/index.js';
import { Card, ListRow, Text } from '../../components/kit';
import { useDeadlineLink } from '../../hooks/situation/useDeadlineLink';
import { useFormat } from '../../hooks/useFormat';

// What is added for a worker who has a certain step.
const FURTHER = { leaving: ['patent', 'keepPaying'], moved: ['amina', 'moveInAmina'] };

function textKeysOf(name, { subject, isHeld }, situation) {
  if (name === 'lostJob') return [`changes.follows.lostJob.${situation.profile.status}`];
  if (name !== 'lostPaper') {
    const [kind, further] = FURTHER[name] ?? [];
    return (stepOf(situation, kind) ? [name, further] : [name]).map((key) => `changes.follows.${key}`);
  }
  const isAbout = ({ loss }) => loss?.type === (isHeld ? 'held' : 'lost') && loss.subjects.includes(subject);
  return Object.keys(STEP_KINDS)
    .filter((kind) => isAbout(STEP_KINDS[kind]))
    .map((kind) => `path.about.${kind}`);
}

function newDeadlines(name, values, situation) {
  if (!changeSchema(name, situation).isValidSync(values)) return [];
  const after = situationAfter(situation, CHANGES[name].edits(situation, values));
  return after.deadlines.filter(
    ({ id, dueDate }) => !situation.deadlines.some((known) => known.id === id && known.dueDate === dueDate),
  );
}

/** What follows from a change, and the deadlines that saving it would set. */
export function Consequences({ name, control, situation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { titleOf } = useDeadlineLink();
  const values = useWatch({ control });
  const textKeys = textKeysOf(name, values, situation);
  if (textKeys.length === 0) return null;
  return (
    <Card testID="change-follows">
      <Text variant="subheading">{t('changes.followsTitle')}</Text>
      {textKeys.map((key) => (
        <Text key={key}>{t(key)}</Text>
      ))}
      {newDeadlines(name, values, situation).map((deadline) => (
        <ListRow
          key={deadline.id}
          icon="calendar"
          title={titleOf(deadline)}
          subtitle={format.day(deadline.dueDate)}
        />
      ))}
    </Card>
  );
}
