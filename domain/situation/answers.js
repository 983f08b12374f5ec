import { exitEdits } from '../events/changes.js';
import { eventEdit, eventRemoval } from '../events/index.js';
import { applicationEdits, doneEdits, stateEdits } from '../path/edits.js';

const ANSWERS = {
  departure: (situation, { day }, isYes) =>
    isYes ? exitEdits(situation, day) : [eventRemoval({ id: 'leaving' })],

  contractEnd: (_, { day, refId }, isYes) => [
    eventEdit(['contractEnd', day], {
      type: isYes ? 'contractCutShort' : 'contractRanOut',
      day,
      documentId: refId,
    }),
  ],

  // The same payment keeps its receipt, and adds no months.
  repeatPayment: (_, { refId }, isYes) => [
    {
      kind: 'manualPayment',
      id: refId,
      changes: isYes ? { besidesAppPayment: true } : { amongTypedMonths: true },
    },
  ],

  registrationAge: ({ inUse }, { day, refId }, isYes) => [
    eventEdit(['issued', refId], {
      type: isYes ? 'issuedSince' : 'issuedBefore',
      day,
      documentId: refId,
      forDay: inUse.registration.document.expiryDate,
    }),
  ],

  stepDone: (situation, { subject }, isYes, now) =>
    isYes ? doneEdits(situation, subject, now) : stateEdits(situation, subject, 'todo'),

  applied: (situation, { subject }, isYes) =>
    isYes ? applicationEdits(situation, subject, 'applied', null) : stateEdits(situation, subject, 'todo'),

  // "Yes" is answered by saving the new paper.
  renewal: (_, { subject, day }, isYes) =>
    isYes ? [] : [eventEdit(['notRenewed', subject, day], { type: 'notRenewed', subject, day })],
};

/** The other questions are answered on a screen of their own. */
export const isYesOrNo = ({ kind }) => kind in ANSWERS;

/** The records that a yes or a no gives. `now` is an instant. */
export const answerEdits = (situation, question, isYes, now) =>
  ANSWERS[question.kind](situation, question, isYes, now);
