import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LOADERS } from '../../data/exam/texts';

const loaded = {};

/** The bank's texts in the worker's language, or undefined until they are loaded. */
export function useExamTexts() {
  const { language } = useTranslation().i18n;
  const [, setTexts] = useState();
  useEffect(() => {
    if (!loaded[language])
      TEXT_LOADERS[language]().then(({ default: texts }) => setTexts((loaded[language] = texts)));
  }, [language]);
  return loaded[language];
}
