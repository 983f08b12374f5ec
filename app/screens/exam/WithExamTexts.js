import { memoizeOne } from 'memoize-one';
import { useTranslation } from 'react-i18next';
import { lemmaFinder } from '../../../domain/exam/glossary.js';
import { languageOf } from '../../../languages/index.js';
import { ExamTextsContext } from '../../hooks/exam/useExamTexts';
import { createOnDemand } from '../createOnDemand';

async function loadProvider(language) {
  const [own, forms] = await Promise.all([
    languageOf(language).loadExam(),
    import('../../data/exam/words/wordForms'),
  ]);
  const texts = { ...own.default, lemmaOf: lemmaFinder(forms.default) };
  return { Provider: ({ children }) => <ExamTextsContext value={texts}>{children}</ExamTextsContext> };
}

const textsIn = memoizeOne((language) => {
  const { onDemand, load } = createOnDemand(() => loadProvider(language));
  return { Provider: onDemand('Provider'), load };
});

/** Ahead of the first task. If this fails, the screen that needs the texts asks again and reports. */
export const preloadExamTexts = (language) =>
  textsIn(language)
    .load()
    .catch(() => {});

/** Shows its children once the bank's texts in the worker's language are loaded. */
export function WithExamTexts({ children }) {
  const { Provider } = textsIn(useTranslation().i18n.language);
  return <Provider>{children}</Provider>;
}
