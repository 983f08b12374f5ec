/** By topic, practice mode or step of the plan. */
export const ICONS = {
  language: 'language',
  history: 'building',
  law: 'shield',
  due: 'clock',
  new: 'plus',
  mistakes: 'undo',
  flagged: 'flag',
  placement: 'path',
  alphabet: 'language',
  drills: 'sound',
  words: 'copy',
  tasks: 'exam',
  mock: 'clock',
};
