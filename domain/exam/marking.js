import { readText } from '../typing.js';
import { EXAM_BLUEPRINT, isInScope } from './blueprint.js';

const OUTER_MARKS = /^[\s.,;:!?…«»"'“”„()।-]+|[\s.,;:!?…«»"'“”„()।-]+$/g;

export const withoutStress = (text) => text.replace(/\u0301/g, '');

/** Keyboards add a capital, a space or a full stop by themselves. */
export const normalizeTyped = (text) =>
  readText(withoutStress(text)).replace(OUTER_MARKS, '').toLowerCase().replace(/ё/g, 'е');

/** Latin letters can look exactly like Cyrillic ones, and the exam does not accept them. */
export const latinLettersIn = (text) => [...new Set(text.match(/[a-z]/gi))];

export const isAnswered = (given) => Boolean(given?.trim());

/** `given` is an option's id, never its position or text, or else the typed word. */
export function isRight(item, given) {
  if (!isAnswered(given)) return false;
  if (item.kind !== 'typed') return given === item.answer;
  return item.accepted.some((word) => normalizeTyped(word) === normalizeTyped(given));
}

const answerText = (item, given) =>
  item.kind === 'typed' ? given : item.options.find(({ id }) => id === given)?.text;

export const rightAnswers = (item) =>
  item.kind === 'typed' ? item.accepted : [answerText(item, item.answer)];

/** Marks `[{item, given}]` by the real rule: every part must reach its own minimum. */
export function markExam(tasks) {
  const rightSlots = tasks.filter(({ item, given }) => isRight(item, given)).map(({ item }) => item.slot);
  const parts = EXAM_BLUEPRINT.parts.map((part) => ({
    ...part,
    score: rightSlots.filter((slot) => isInScope(slot, part.name)).length,
  }));
  const passed = parts.every(({ score, passMark }) => score >= passMark);
  return { score: rightSlots.length, total: tasks.length, parts, passed };
}
