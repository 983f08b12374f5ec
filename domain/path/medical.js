import { latestDay } from '../calendar/index.js';
import { ruleFor, termEnd } from '../reference/terms.js';
import { savedMark } from './marks.js';

/** A tick for a term that was over before the worker had the app says that it was done, but not when. */
function examOfMark(kind, known) {
  const mark = savedMark(kind, known);
  if (mark?.state !== 'done') return [];
  const start = kind === 'medical' ? mark.forEntry : mark.forDay;
  const term = ruleFor(kind, known)?.term;
  const isTickedLate =
    start && term && termEnd(term, start, known.reference.calendar).day < known.firstDayInApp;
  const isDayKnown = mark.isDayGiven || !isTickedLate || mark.doneOn < known.firstDayInApp;
  return { kind, by: 'worker', day: (isDayKnown && mark.doneOn) || null, notBefore: start };
}

function examsKnown(known) {
  const { papers, inUse, profile, stays, isHolder, entryDate } = known;
  const kinds = ['medical', 'repeatMedical'];
  const earlier = kinds.map((kind) => savedMark(kind, known)?.earlierDoneOn).filter(Boolean);
  const patentIssue = profile.status === 'patent' && inUse.patent?.startDate;
  const entryForPatent = latestDay(
    ...stays.map((stay) => stay.entryDate).filter((day) => day <= patentIssue),
  );
  return [
    ...papers
      .filter(({ type }) => type === 'medicalCertificate')
      .map(({ startDate }) => ({ by: 'document', day: startDate })),
    ...kinds.flatMap((kind) => examOfMark(kind, known)),
    ...earlier.map((day) => ({ by: 'earlier', day })),
    ...(patentIssue ? [{ by: 'document', day: null, provesEntry: entryForPatent ?? patentIssue }] : []),
    ...(isHolder && profile.status === 'patent' ? [{ by: 'holder', day: null, provesEntry: entryDate }] : []),
  ];
}

/**
 * The worker's last medical exam, or null if none is known of: `{day, by, kind}`. `day` is null where we know
 * only that it took place, `notBefore` some day or for the entry of `provesEntry`. `kind` is the mark that says so.
 */
export function lastMedicalExam(known) {
  const exams = examsKnown(known);
  const latest = (name) =>
    exams.find((exam) => exam[name] && exam[name] === latestDay(...exams.map((each) => each[name])));
  const dated = latest('day');
  const undated = exams.filter(({ day, notBefore }) => !day && notBefore && !(dated?.day >= notBefore)).pop();
  const last = undated ?? dated ?? latest('provesEntry') ?? exams[0];
  return last ? { ...last, provesEntry: latest('provesEntry')?.provesEntry } : null;
}
