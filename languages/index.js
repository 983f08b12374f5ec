import * as byCode from './list.js';

/**
 * @typedef {object} Language A folder here, and a line in list.js.
 * @property {string} code
 * @property {number} place Its place in the picker.
 * @property {string} name In its own script, as is its `greeting`.
 * @property {string} englishName What a model is told to answer in.
 * @property {boolean} readsCyrillic Otherwise Russian names are also shown in Latin letters.
 * @property {Function} loadScreens The screens' texts and the countries' names.
 * @property {Function} loadExam What it adds to the Russian bank: `items`, `clips`, `words`, `lessons` and `course`.
 * @property {Function} loadAssistant The `guide` and the `stems` (see domain/assistant/guides.js).
 */

/** @type {Language[]} */
export const LANGUAGES = Object.values(byCode).sort((a, b) => a.place - b.place);
export const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);
export const DEFAULT_LANGUAGE = 'ru';

export const languageOf = (wanted) => LANGUAGES.find(({ code }) => code === wanted);
