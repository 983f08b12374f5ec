import { rightAnswers } from '../domain/exam/marking.js';
import { items, wholePrompt } from './lib/examBank.js';

const rows = items.map((item) => ({
  id: item.id,
  slot: item.slot,
  prompt: wholePrompt(item),
  options: item.options?.map(({ text }) => text) ?? [],
  answers: rightAnswers(item),
  explanation: item.explanation,
}));

console.log(JSON.stringify(rows, null, 2));
