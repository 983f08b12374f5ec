import { useTranslation } from 'react-i18next';
import { STEP_KINDS } from '../../../domain/path/kinds.js';
import { Card, Icon, Row, Stack, Text, Touchable } from '../../components/kit';
import { StepDates } from '../../components/situation/StepDates';
import { StepName } from '../../components/situation/StepName';
import { useGo } from '../../hooks/useGo';
import { Deferred } from '../../templates/Deferred';
import { isTextLarge } from '../../theme/typeScale';
import { StepBadges } from './StepBadges';

const MARKER_SIZE = 36;
const MARKERS = {
  done: { fill: '$brand', border: '$brand', tone: 'onBrand' },
  overdue: { fill: '$dangerTint', border: '$danger', tone: 'danger' },
  next: { fill: '$brandTint', border: '$brand', tone: 'brand' },
  later: { fill: '$card', border: '$outline', tone: 'muted' },
};

function Marker({ step, number, isNext }) {
  const { fill, border, tone } = MARKERS[step.state] ?? MARKERS[isNext ? 'next' : 'later'];
  const isDone = step.state === 'done';
  return (
    <Stack
      width={MARKER_SIZE}
      minHeight={MARKER_SIZE}
      borderRadius={MARKER_SIZE / 2}
      borderWidth={2}
      borderColor={border}
      backgroundColor={fill}
      alignItems="center"
      justifyContent="center"
    >
      {number && !isDone ? (
        <Text variant="hint" fontFamily="$heading" tone={tone}>
          {number}
        </Text>
      ) : (
        <Icon name={isDone ? 'check' : STEP_KINDS[step.kind].icon} tone={tone} size={20} />
      )}
    </Stack>
  );
}

/** `ordered` steps are numbered and joined by a line; the others can be done in any order. */
export function StepList({ steps, nextKind, ordered, testID }) {
  const { t } = useTranslation();
  const go = useGo();
  const isRoomy = !isTextLarge();
  return (
    <Card testID={testID} gap={0}>
      <Deferred after={3}>
        {steps.map((step, index) => {
          const isLast = index === steps.length - 1;
          const name = <StepName kind={step.kind} />;
          const marker = (
            <Marker step={step} number={ordered ? index + 1 : null} isNext={step.kind === nextKind} />
          );
          return (
            <Touchable
              key={step.kind}
              testID={`step-${step.kind}`}
              onPress={() => go('PathStep', { kind: step.kind })}
            >
              <Row alignItems="stretch" gap={12}>
                {isRoomy ? (
                  <Stack alignItems="center">
                    {marker}
                    {ordered && !isLast ? (
                      <Stack
                        flexGrow={1}
                        width={2}
                        backgroundColor={step.state === 'done' ? '$brand' : '$line'}
                      />
                    ) : null}
                  </Stack>
                ) : null}
                <Stack flex={1} gap={6} paddingBottom={isLast ? 0 : '$lg'}>
                  <Row justifyContent="space-between" alignItems="flex-start" gap="$xs">
                    {isRoomy ? name : marker}
                    <Icon name="chevronRight" tone="muted" size={20} />
                  </Row>
                  {isRoomy ? null : name}
                  <StepDates step={step} />
                  {step.precedesPatent && step.isOpen ? (
                    <Text variant="caption" tone="muted">
                      {t('path.precedesPatent')}
                    </Text>
                  ) : null}
                  <StepBadges step={step} />
                </Stack>
              </Row>
            </Touchable>
          );
        })}
      </Deferred>
    </Card>
  );
}
