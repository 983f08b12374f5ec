/**
 * What one language adds to the Russian bank. Each is a chunk of its own, so a worker loads only theirs.
 * @typedef {object} ExamTexts
 * @property {Record<string, {prompt?: string, passage?: string, form?: object, options?: object, explanation: string}>} items
 * @property {Record<string, string[]>} clips A clip's lines.
 * @property {Record<string, string>} words A dictionary form's meaning.
 * @property {Record<string, {title: string, points: string[]}>} lessons
 * @property {Record<string, string>} course The meanings of the alphabet's words and the drills' places.
 */
export const TEXT_LOADERS = {
  ru: () => import('./ru'),
  uz: () => import('./uz'),
  tg: () => import('./tg'),
  ky: () => import('./ky'),
  hi: () => import('./hi'),
  en: () => import('./en'),
};
