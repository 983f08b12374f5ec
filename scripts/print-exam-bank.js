import { LANGUAGE_CODES } from '../languages/index.js';
import { rightAnswers } from '../domain/exam/marking.js';
import { items, itemTexts, wholePrompt } from './lib/examBank.js';

const texts = LANGUAGE_CODES.map((language) => [language, itemTexts(language)]);
const rows = items.map((item) => ({
  id: item.id,
  slot: item.slot,
  prompt: wholePrompt(item),
  options: item.options?.map(({ text }) => text) ?? [],
  answers: rightAnswers(item),
  explanation: Object.fromEntries(texts.map(([language, byId]) => [language, byId[item.id].explanation])),
}));

console.log(JSON.stringify(rows, null, 2));
