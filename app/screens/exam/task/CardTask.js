import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '../../../components/kit';
import { ClipPlayer } from './ClipPlayer';
import { Options } from './Options';

/** A word, a letter or a phrase heard. What would give the answer away waits until it is marked. */
export function CardTask({ item, given, isMarked, onAnswer }) {
  const { t } = useTranslation();
  const question = t(`exam.asks.${item.asks}`);
  const isByEar = item.asks === 'spelling' || item.asks === 'heard';
  return (
    <Stack testID={`card-${item.id}`} gap={12}>
      <Card>
        <Text testID="task-prompt" tone="muted">
          {question}
        </Text>
        {isByEar && !isMarked ? null : (
          <Text testID="card-russian" variant="title" level={2} lang="ru">
            {item.russian}
          </Text>
        )}
        {isMarked && item.meaning ? <Text tone="link">{item.meaning}</Text> : null}
        {item.asks === 'letter' && !isMarked ? null : <ClipPlayer sound={item.sound} startsAtOnce />}
      </Card>
      <Options {...{ item, given, isMarked, onAnswer }} label={question} />
    </Stack>
  );
}
