import { CV_ID } from '../cv/records.js';
import { fieldProblem } from '../documents/index.js';
import { QUESTIONS } from './questions.js';

/** `facts` with the worker's drafts and CV, and `answers`: all that was typed into them, by name. */
export function withAnswers(facts, { drafts, cv }) {
  const answers = Object.assign({}, ...drafts.map(({ values }) => values), cv?.fields);
  return { ...facts, drafts, cv, answers };
}

export const answerOf = (name, facts) => facts.answers[name] || QUESTIONS[name].known?.(facts)?.trim() || '';

/** A code for why a read answer cannot be printed, or null. An empty one has no problem. */
export function answerProblem(question, value, { today, profile }) {
  const problem = fieldProblem(question, { [question.name]: value }, today);
  if (problem || !value) return problem;
  // A draft can be half typed, or months old.
  if (question.input === 'phone' && !question.usual.test(value)) return 'notPhone';
  if (question.sinceEntry && value < profile.entryDate) return 'before.entryDate';
  return question.ahead && value < today ? 'passed' : null;
}

function cvEdit(fields, { cv }, now) {
  return { kind: 'cv', id: CV_ID, body: { fields: { ...cv?.fields, ...fields }, updatedAt: now } };
}

/** The edit that adds `values`, or the time of a PDF, to a draft and keeps the rest of it. */
export function draftEdit(template, { values, ...more }, { drafts }) {
  const draft = drafts.find(({ id }) => id === template);
  const body = { ...draft, ...more, template, values: { ...draft?.values, ...values } };
  return { kind: 'formDraft', id: template, body };
}

/** The record edits that put each of the `changes` into its question's home, and a list of jobs into the CV. */
export function answerEdits(changes, facts, now) {
  const byHome = {};
  for (const [name, value] of Object.entries(changes)) {
    const home = name === 'experience' ? CV_ID : QUESTIONS[name].home;
    byHome[home] = { ...byHome[home], [name]: value };
  }
  return Object.entries(byHome).map(([home, values]) =>
    home === CV_ID ? cvEdit(values, facts, now) : draftEdit(home, { values }, facts),
  );
}
