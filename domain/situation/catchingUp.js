// What a worker who was here before the app tells of their past, all on one screen.
import { object, string } from 'yup';
import { isDay } from '../calendar/index.js';
import { daySchema } from '../calendar/schemas.js';
import { nextDocumentId } from '../documents/editions.js';
import { MAX_PATENT_MONTHS } from '../patent/index.js';
import { examDayEdits } from '../path/edits.js';
import { asciiDigits } from '../typing.js';
import { answerEdits } from './answers.js';
import { situationAfter } from './index.js';

const isAboutStep = ({ kind }) => kind === 'stepDone' || kind === 'applied';
const monthsIn = (text = '') => Number(asciiDigits(text));
const areMonths = (text) =>
  Number.isInteger(monthsIn(text)) && monthsIn(text) >= 1 && monthsIn(text) <= MAX_PATENT_MONTHS;

export const asksForPatent = ({ stay, inUse }) => stay.needsDates && stay.setBy === 'patent' && !inUse.patent;

export const needsCatchingUp = (situation) =>
  asksForPatent(situation) || situation.questions.some(isAboutStep);

/** Every answer may be left for later, but the patent's two go together. Messages are error codes. */
export function catchUpSchema({ today }) {
  const pastDay = daySchema.test('past', 'inFuture', (day) => !isDay(day) || day <= today);
  return object({
    issueDate: pastDay.test('both', 'required', (day, { parent }) => Boolean(day) || !parent.monthsPaid),
    monthsPaid: string().test(
      'months',
      'months',
      (text, { parent }) => areMonths(text) || (!text && !parent.issueDate),
    ),
    examDay: pastDay,
  });
}

function patentEdits({ documents, profile, today }, { issueDate, monthsPaid }, now) {
  if (!isDay(issueDate) || issueDate > today || !areMonths(monthsPaid)) return [];
  const fields = { region: profile.region, monthsPaid: monthsIn(monthsPaid) };
  const body = { type: 'patent', fields, issueDate, expiryDate: null, updatedAt: now };
  return [{ kind: 'document', id: nextDocumentId(documents, 'patent'), body }];
}

/**
 * What the `values` given so far come to. One answer can raise the next question: the patent's day tells whether
 * its notice is past. `values.answers` has a boolean for each answered question's id, and `now` is an instant.
 */
export function catchUp(situation, values, now) {
  const after = (edits) => (edits.length > 0 ? situationAfter(situation, edits) : situation);
  const patent = patentEdits(situation, values, now);
  const withPatent = after(patent);
  const questions = withPatent.questions.filter(isAboutStep);
  const answers = questions
    .filter(({ id }) => typeof values.answers?.[id] === 'boolean')
    .flatMap((question) => answerEdits(withPatent, question, values.answers[question.id], now));
  const answered = after([...patent, ...answers]);
  const asksExamDay = answered.questions.some(({ kind }) => kind === 'examDay');
  const exam = asksExamDay && isDay(values.examDay) ? examDayEdits(answered, values.examDay) : [];
  const isKept = ({ kind, id }) => !exam.some((edit) => edit.kind === kind && edit.id === id);
  return {
    patent: withPatent.patent,
    questions,
    asksExamDay,
    edits: [...patent, ...answers.filter(isKept), ...exam],
  };
}
