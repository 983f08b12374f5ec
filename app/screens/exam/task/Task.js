import { useTranslation } from 'react-i18next';
import { Card, Stack } from '../../../components/kit';
import { CLIP_LINES } from '../../../data/exam';
import { Revealed } from '../../../templates/Revealed';
import { ClipPlayer } from './ClipPlayer';
import { FormTable } from './FormTable';
import { instructionOf, RUSSIAN_INSTRUCTIONS } from './instructions';
import { Options } from './Options';
import { RussianText } from './RussianText';
import { TypedAnswer } from './TypedAnswer';

/** In letters. A statute's sentence in heading type would fill a small phone. */
const LONG_PROMPT = 70;

/** One item, in Russian, and under each part its `translation` if one is given. `player` goes to the clip. */
export function Task({ item, given, isMarked, onAnswer, translation, player, showsQuestion }) {
  const { t } = useTranslation();
  const instruction = instructionOf(item);
  const trueFalse = { true: t('exam.true'), false: t('exam.false') };
  return (
    <Stack testID={`task-${item.id}`} gap={12}>
      <Card>
        <RussianText
          variant="caption"
          tone="muted"
          translation={translation && t(`exam.instructions.${instruction}`)}
        >
          {RUSSIAN_INSTRUCTIONS[instruction]}
        </RussianText>
        {CLIP_LINES[item.clip] ? <ClipPlayer key={item.clip} sound={item.clip} {...player} /> : null}
        {item.passage ? (
          <Stack backgroundColor="$page" borderRadius="$input" padding={12}>
            <RussianText testID="task-passage" variant="large" translation={translation?.passage}>
              {item.passage}
            </RussianText>
          </Stack>
        ) : null}
        <Stack>
          {showsQuestion ? <Revealed /> : null}
          <RussianText
            testID="task-prompt"
            role="heading"
            variant={item.prompt.length > LONG_PROMPT ? 'label' : 'subheading'}
            translation={translation?.prompt}
          >
            {item.prompt.replace(' …', '\u00a0…')}
          </RussianText>
        </Stack>
        {item.form ? <FormTable form={item.form} translation={translation?.form} given={given} /> : null}
      </Card>
      {item.kind === 'typed' ? (
        <TypedAnswer {...{ given, isMarked, onAnswer }} />
      ) : (
        <Options
          {...{ item, given, isMarked, onAnswer }}
          label={item.prompt}
          translations={translation && { ...translation.options, ...trueFalse }}
        />
      )}
    </Stack>
  );
}
