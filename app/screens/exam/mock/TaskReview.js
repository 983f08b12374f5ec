import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentEdition } from '../../../../domain/exam/mock.js';
import { Scroller, Stack } from '../../../components/kit';
import { ITEMS } from '../../../data/exam';
import { useExamTexts } from '../../../hooks/exam/useExamTexts';
import { Feedback, Transcript, Verdict } from '../task/Feedback';
import { LookUpContext } from '../task/RussianText';
import { Task } from '../task/Task';
import { WordMeanings } from '../task/WordMeanings';

/** The bank's translation, without the parts that have been reworded since the mock was sat. */
function stillTrue(translation, saved, current) {
  const isUnchanged = ({ id, text }) =>
    current.options.some((option) => option.id === id && option.text === text);
  const options = (saved.options ?? []).filter(isUnchanged).map(({ id }) => [id, translation.options?.[id]]);
  return {
    ...translation,
    passage: saved.passage === current.passage ? translation.passage : undefined,
    options: Object.fromEntries(options),
  };
}

/** One task of a finished mock, as it was asked. */
export function TaskReview({ task: { item, given, right } }) {
  const { i18n } = useTranslation();
  const texts = useExamTexts();
  const [words, lookUp] = useState(null);
  const current = currentEdition(item, ITEMS);
  const translates = i18n.language !== 'ru';
  const translation = translates && current ? stillTrue(texts.items[item.id], item, current) : undefined;
  return (
    <LookUpContext value={translates ? { words, lookUp } : null}>
      <Scroller>
        <Stack gap="$md">
          <Verdict {...{ given, right }} />
          <Feedback {...{ item, right }} isRetired={!current} />
          <Task {...{ item, translation }} given={given ?? undefined} isMarked />
          <Transcript clip={item.clip} />
        </Stack>
      </Scroller>
      {words ? <WordMeanings words={words} onClose={() => lookUp(null)} /> : null}
    </LookUpContext>
  );
}
