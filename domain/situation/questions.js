import { isRenewalUnknown } from '../deadlines/index.js';
import { eventsOf } from '../events/index.js';
import { stepOf } from '../path/index.js';
import { STEP_KINDS } from '../path/kinds.js';

/**
 * @typedef {object} Question A fact that the rules need and only the worker has.
 * @property {string} id
 * @property {string} kind One of those below.
 * @property {string} [subject] The kind of step or type of paper that it is about.
 * @property {string} [day]
 * @property {string} [refId] The record that it is about.
 */

const aboutPaper = ({ type, document }, day) => ({ subject: type, refId: document.id, day });

/** Each kind's open questions, the weightiest kind first. */
const QUESTIONS = {
  entryDate: ({ profile, entryDate, leftOn }) => (profile.status && !entryDate && !leftOn ? [{}] : []),

  departure: (known) =>
    eventsOf(known, 'leaving')
      .filter(({ day }) => day >= known.entryDate)
      .map(({ day }) => ({ day })),

  /** The migration card tells of an entry that starts no known trip. */
  otherEntry({ inUse: { migrationCard: card }, stays }) {
    const isUnlisted = card?.startDate && stays.every(({ entryDate }) => entryDate !== card.startDate);
    return isUnlisted && stays.length > 0 ? [aboutPaper(card, card.startDate)] : [];
  },

  stayDates: ({ stay }) => (stay.needsDates ? [{ subject: stay.setBy }] : []),

  contractEnd(known) {
    const { day, isEarly } = known.contractEnd ?? {};
    const search = stepOf(known, 'newContract');
    return isEarly === null && search?.isOpen && search.daysLeft !== null && search.daysLeft >= 0
      ? [aboutPaper(known.inUse.contract, day)]
      : [];
  },

  repeatPayment: ({ payments, patent }) =>
    payments
      .filter(({ isRepeat, amongTypedMonths }) => isRepeat && !amongTypedMonths)
      .filter(({ patentDocumentId }) => patentDocumentId === patent?.document.id)
      .map(({ id, paidOn }) => ({ refId: id, day: paidOn })),

  registrationAge: ({ inUse: { registration } }) =>
    registration?.inDoubtSince && registration.phase !== 'ended'
      ? [aboutPaper(registration, registration.inDoubtSince)]
      : [],

  stepDone: ({ allSteps }) =>
    allSteps
      .filter(
        ({ kind, state, dueDate, lapsedOn }) =>
          state === 'unknown' && dueDate && !lapsedOn && !STEP_KINDS[kind].isApplication,
      )
      .map(({ kind, dueDate }) => ({ subject: kind, day: dueDate })),

  applied: ({ allSteps }) =>
    allSteps
      .filter(
        ({ kind, application, lapsedOn }) => STEP_KINDS[kind].isApplication && !application && !lapsedOn,
      )
      .filter(({ state, mark, daysLeft }) => daysLeft < 0 && (state === 'unknown' || state === mark?.state))
      .filter(({ state }) => state === 'unknown' || state === 'inProgress')
      .map(({ kind, dueDate }) => ({ subject: kind, day: dueDate })),

  renewal(known) {
    const papers = known.papers.filter((paper) => isRenewalUnknown(paper, known));
    // A job can be reported lost with no contract saved.
    const unsaved = known.steps.filter(
      ({ kind, state, lapsedOn }) =>
        state === 'unknown' && lapsedOn && !papers.some(({ type }) => type === kind),
    );
    return [
      ...papers.map((paper) => aboutPaper(paper, paper.expiryDate)),
      ...unsaved.map(({ kind, lapsedOn }) => ({ subject: kind, day: lapsedOn })),
    ];
  },

  /** A paper that the worker has and we don't would run out with no reminder. */
  paperDates: ({ steps, inRussia, inUse }) =>
    steps
      .filter(
        ({ kind, state, proof }) =>
          ['registration', 'workPermit'].includes(kind) && state === 'done' && !proof,
      )
      .filter(({ kind }) => inRussia && !inUse[kind]?.inDoubtSince)
      .map(({ kind }) => ({ subject: kind })),

  examDay(known) {
    const repeat = stepOf(known, 'repeatMedical');
    return repeat?.state === 'unknown' && !repeat.dueDate ? [{}] : [];
  },
};

/** @returns {Question[]} */
export const questionsOf = (known) =>
  Object.entries(QUESTIONS).flatMap(([kind, find]) =>
    find(known).map((question) => ({
      id: [kind, question.refId ?? question.subject].filter(Boolean).join('-'),
      kind,
      ...question,
    })),
  );
