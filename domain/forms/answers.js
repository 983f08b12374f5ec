import { CV_ID } from '../cv/records.js';
import { fieldProblem } from '../documents/index.js';
import { isRestatedIn, isSameText } from './papers.js';
import { QUESTIONS } from './questions.js';

/**
 * The situation with the worker's `drafts` and `cv`. By question, `answers` has all that was typed into them,
 * and `grounds` what the papers said at the time.
 */
export function withAnswers(situation, { drafts, cv }) {
  const answers = Object.assign({}, ...drafts.map(({ values }) => values), cv?.fields);
  const grounds = Object.assign({}, ...[...drafts, cv].map((record) => record?.grounds));
  return { ...situation, drafts, cv, answers, grounds };
}

/** A code for why a read answer cannot be printed, or null. An empty one has no problem. */
export function answerProblem(question, value, { today, entryDate }) {
  const problem = fieldProblem(question, { [question.name]: value }, today);
  if (problem || !value) return problem;
  // A draft can be half typed, or months old.
  if (question.usual?.test(value) === false) return question.input === 'phone' ? 'notPhone' : 'notTenDigits';
  if (question.sinceEntry && value < entryDate) return 'before.entryDate';
  return question.ahead && value < today ? 'passed' : null;
}

const groundOf = ({ onPapers, about }, situation) => onPapers?.(situation) || about?.(situation) || '';

/**
 * A paper has said otherwise since the answer was typed, or the answer was about something else. One that was
 * saved with no ground is doubted if papers can answer its question.
 */
export function isOutdated(question, situation) {
  const answer = situation.answers[question.name];
  const ground = answer && groundOf(question, situation);
  if (!ground || isSameText(answer, ground)) return false;
  const earlierGround = situation.grounds[question.name];
  if (question.onPapers) return earlierGround === undefined || !isSameText(earlierGround, ground);
  return earlierGround !== undefined && !isRestatedIn(earlierGround, ground);
}

/** The grounds of one record once `changes` are made. A change is an answer given today, even if it is the same. */
function groundsAfter(home, changes, situation) {
  const changed = { ...situation, answers: { ...situation.answers, ...changes } };
  function groundAfter(question) {
    if (question.name in changes) return groundOf(question, changed);
    return (
      situation.grounds[question.name] ??
      (isOutdated(question, situation) ? '' : groundOf(question, situation))
    );
  }
  const grounded = Object.values(QUESTIONS).filter(
    (question) =>
      question.home === home && changed.answers[question.name] && (question.onPapers || question.about),
  );
  return Object.fromEntries(grounded.map((question) => [question.name, groundAfter(question)]));
}

/** The edit that adds `values`, or the time of a PDF, to a draft and keeps the rest of it. */
export function draftEdit(template, { values, ...more }, { drafts }) {
  const draft = drafts.find(({ id }) => id === template);
  const body = { ...draft, ...more, template, values: { ...draft?.values, ...values } };
  return { kind: 'formDraft', id: template, body };
}

/** The record edits that put each of the `changes` into its question's home, and the list of jobs into the CV. */
export function answerEdits(changes, situation, now) {
  const byHome = {};
  for (const [name, value] of Object.entries(changes)) {
    const home = QUESTIONS[name]?.home ?? CV_ID;
    byHome[home] = { ...byHome[home], [name]: value };
  }
  return Object.entries(byHome).map(([home, values]) => {
    const grounds = groundsAfter(home, changes, situation);
    if (home !== CV_ID) return draftEdit(home, { values, grounds }, situation);
    const { seenContracts = situation.cv?.seenContracts, ...fields } = values;
    const body = { fields: { ...situation.cv?.fields, ...fields }, grounds, seenContracts, updatedAt: now };
    return { kind: 'cv', id: CV_ID, body };
  });
}
