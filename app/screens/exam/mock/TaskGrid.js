import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text, Touchable } from '../../../components/kit';

/** `cells` is `[{tone, icon, description}]`, one a task. */
export function TaskGrid({ cells, current, onPick }) {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" gap={6}>
      {cells.map(({ tone, icon, description }, position) => (
        <Touchable
          key={position}
          testID={`cell-${position + 1}`}
          aria-label={`${t('exam.taskOf', { number: position + 1, total: cells.length })}. ${description}`}
          onPress={() => onPick(position)}
        >
          <Stack
            minWidth={48}
            minHeight={48}
            alignItems="center"
            justifyContent="center"
            borderRadius="$input"
            borderWidth={2}
            borderColor={position === current ? '$text' : 'transparent'}
            backgroundColor={`$${tone}Tint`}
          >
            <Text variant="label" tone={tone}>
              {position + 1}
            </Text>
            {icon ? <Icon name={icon} tone={tone} size={14} /> : null}
          </Stack>
        </Touchable>
      ))}
    </Row>
  );
}
