import { createContext, useContext } from 'react';

export const ExamTextsContext = createContext(null);

/** The bank's texts in the worker's language, and `lemmaOf(word)`. */
export const useExamTexts = () => useContext(ExamTextsContext);
