import { useTranslation } from 'react-i18next';
import { rightAnswers } from '../../../../domain/exam/marking.js';
import { Beside, Card, PillButton, Ring, TAKES_FOCUS, Text } from '../../../components/kit';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';
import { Deferred } from '../../../templates/Deferred';
import { Page } from '../../../templates/Page';
import { Feedback } from '../task/Feedback';
import { ListenButton } from '../task/ListenButton';
import { RussianText } from '../task/RussianText';

function Mistake({ item }) {
  const { items } = useExamTexts();
  return (
    <Card testID="round-mistake">
      {item.kind === 'card' ? (
        <Beside end={<ListenButton sound={item.sound} text={item.russian} />}>
          <RussianText
            variant="large"
            translation={item.asks === 'spelling' ? item.meaning : rightAnswers(item)[0]}
          >
            {item.russian}
          </RussianText>
        </Beside>
      ) : (
        <>
          <RussianText translation={items[item.id].prompt}>{item.prompt}</RussianText>
          <Feedback item={item} />
        </>
      )}
    </Card>
  );
}

export function RoundResult({ total, mistakes, onRepeatMistakes, onAgain, onLeave }) {
  const { t } = useTranslation();
  const score = total - mistakes.length;
  const scoreText = t('exam.score', { score, total });
  return (
    <Page footer={<PillButton testID="practice-leave" label={t('common.done')} onPress={onLeave} />}>
      <Card>
        <Beside picture={<Ring percent={Math.round((100 * score) / total)} label={scoreText} />}>
          <Text testID="round-score" variant="subheading" role="status" {...TAKES_FOCUS}>
            {scoreText}
          </Text>
          <Text variant="caption" tone="muted">
            {t('exam.roundDone')}
          </Text>
        </Beside>
        {mistakes.length > 0 ? (
          <PillButton
            testID="repeat-mistakes"
            variant="outline"
            label={t('exam.practiseMistakes')}
            onPress={onRepeatMistakes}
          />
        ) : null}
        {onAgain ? (
          <PillButton
            testID="practice-again"
            variant="ghost"
            label={t('exam.anotherRound')}
            onPress={onAgain}
          />
        ) : null}
      </Card>
      {mistakes.length > 0 ? <Text variant="subheading">{t('exam.yourMistakes')}</Text> : null}
      <Deferred after={2}>
        {mistakes.map((item) => (
          <Mistake key={item.id} item={item} />
        ))}
      </Deferred>
    </Page>
  );
}
