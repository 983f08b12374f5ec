// Every language at once, for the server. The app loads one guide when Help is opened.
import { LANGUAGES } from '../../languages/index.js';

const loaded = await Promise.all(LANGUAGES.map((language) => language.loadAssistant()));
const byCode = (part) => Object.fromEntries(LANGUAGES.map(({ code }, index) => [code, loaded[index][part]]));

/** Each language's `articles`, and the `sentences` with which an answer opens. */
export const GUIDE = byCode('guide');

/**
 * The stems by which each cue is recognised in each language. A stem is a whole word, a word's beginning
 * (`patent*`), or several in a row (`bank_card*`). The cue `elsewhere` marks subjects that the guide lacks,
 * `aside` those that are as often mentioned in passing, and `plain` words that say nothing of the subject.
 */
export const STEMS = byCode('stems');
