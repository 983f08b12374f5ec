// The CV's jobs: one for each run of contracts with an employer, and those that the worker adds.
import { addDays, compareDays, earliestDay } from '../calendar/index.js';
import { isSameText } from '../forms/papers.js';
import { russianDay } from '../russian/index.js';
import { MAX_JOBS } from './records.js';

export const JOB_PARTS = ['trade', 'employer', 'period'];

// A renewal is often signed some days late.
const LONGEST_BREAK_DAYS = 31;

/** The contracts that have begun, the earliest first. Each ends when the next begins, if not before. */
function contractTerms({ papers }) {
  const begun = papers
    .filter(
      ({ type, document, phase }) =>
        type === 'contract' && document.fields.employerName && phase !== 'upcoming',
    )
    .sort((a, b) => compareDays(a.startDate, b.startDate));
  return begun.map(({ document: { id, fields }, startDate, expiryDate, phase }) => {
    const next = begun.find((other) => other.startDate > startDate);
    const end = earliestDay(phase === 'ended' && expiryDate, next && addDays(next.startDate, -1));
    return { ids: [id], employer: fields.employerName, trade: fields.trade ?? '', starts: [startDate], end };
  });
}

const continues = (job, term) =>
  isSameText(job.employer, term.employer) &&
  isSameText(job.trade, term.trade) &&
  !(job.end && addDays(job.end, LONGEST_BREAK_DAYS) < term.starts[0]);

/** The latest first. A renewal lengthens its job. */
function contractJobs(situation, present) {
  const jobs = [];
  for (const term of contractTerms(situation)) {
    const { ids = [], starts = [] } = jobs.length > 0 && continues(jobs[0], term) ? jobs.shift() : {};
    jobs.unshift({
      ...term,
      ids: [...ids, ...term.ids],
      starts: [...starts, ...term.starts].filter(Boolean),
    });
  }
  const periodOf = ({ starts: [start], end }) =>
    start ? `${russianDay(start)} – ${end ? russianDay(end) : present}` : '';
  return jobs.map((job) => ({ ...job, period: periodOf(job) }));
}

// Release 0.2.0 stored a contract's job as a copy of its texts.
const COPIED_PERIOD = /^([\d.]{10}) – (…|[\d.]{10})$/;

function isListedAs(job, { contractId, employer, period }) {
  if (contractId) return job.ids.includes(contractId);
  const start = COPIED_PERIOD.exec(period)?.[1];
  return isSameText(job.employer, employer) && job.starts.map(russianDay).includes(start);
}

const shown = ({ ids: [contractId], trade, employer, period }) => ({ contractId, trade, employer, period });

/**
 * The worker's list, after the jobs of contracts that have begun since they last changed it. A contract's job
 * follows the contract in each part that the worker has not retyped. `present` ends a running job's period.
 */
export function jobsOf(situation, present) {
  const { cv, answers } = situation;
  const fromContracts = contractJobs(situation, present);
  const listed = (answers.experience ?? []).flatMap((own) => {
    const job = fromContracts.find((each) => isListedAs(each, own));
    if (job) return { ...shown(job), ...own, ...(!own.contractId && { period: job.period }) };
    const hasLostItsContract = own.contractId && JOB_PARTS.every((part) => !own[part]);
    return hasLostItsContract ? [] : { trade: '', employer: '', period: '', ...own };
  });
  const wasSeen = ({ ids, starts }) =>
    cv.seenContracts ? ids.some((id) => cv.seenContracts.includes(id)) : !(starts[0] > cv.updatedAt);
  const isNew = (job) =>
    !answers.experience || !(wasSeen(job) || answers.experience.some((own) => isListedAs(job, own)));
  return [
    ...fromContracts
      .filter(isNew)
      .slice(0, MAX_JOBS - listed.length)
      .map(shown),
    ...listed,
  ];
}

/** The answers that store an edited list of `jobs`. */
export function jobChanges(jobs, situation, present) {
  const fromContracts = contractJobs(situation, present);
  const experience = jobs.map((own) => {
    const job = fromContracts.find(({ ids }) => ids.includes(own.contractId));
    return Object.fromEntries(Object.entries(own).filter(([part, text]) => text !== job?.[part]));
  });
  return { experience, seenContracts: fromContracts.flatMap(({ ids }) => ids) };
}
