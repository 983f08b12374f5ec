import { skillOf } from '../../../../domain/exam/blueprint.js';

/** Shown in every language of the app, since the real exam gives its instructions in Russian. */
export const RUSSIAN_INSTRUCTIONS = {
  listening: 'Прослушайте запись и выберите правильный ответ.',
  reading: 'Прочитайте текст и выберите правильный ответ.',
  writing: 'Прочитайте текст и впишите пропущенное слово.',
  choice: 'Выберите правильный ответ.',
  trueFalse: 'Верно или неверно это утверждение?',
};

export const instructionOf = ({ kind, slot }) =>
  [skillOf(slot), kind].find((name) => name in RUSSIAN_INSTRUCTIONS) ?? 'choice';
