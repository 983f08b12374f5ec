export { answerEdits, answerProblem, draftEdit, withAnswers } from './answers.js';
export { fillForm, questionRow } from './filling.js';
export { formPrintout } from './printout.js';
export { answerOf, QUESTIONS } from './questions.js';
export { FORM_NAMES } from './records.js';
