import { Row, Stack } from '../../components/kit';

const FILLS = { done: '$accent', overdue: '$danger' };

/** One bar a step. It only repeats what the text beside it says. */
export function StepTrack({ steps }) {
  return (
    <Row aria-hidden gap="$xs">
      {steps.map(({ kind, state }) => (
        <Stack key={kind} flex={1} height={6} borderRadius={3} backgroundColor={FILLS[state] ?? '$line'} />
      ))}
    </Row>
  );
}
