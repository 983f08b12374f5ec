// The sentences about this worker with which an answer opens. Each is a key of the guide's `sentences` and a day.
import { stepOf } from '../path/index.js';

function aboutStay({ stay, leftOn, today }) {
  const { standing, lastPermittedDay, dueDate, firstEntryDay, isOpenEnded } = stay;
  if (firstEntryDay) return ['cannotEnter', firstEntryDay];
  if (isOpenEnded) return ['openEnded'];
  if (leftOn) return lastPermittedDay >= today ? ['onReturn', lastPermittedDay] : ['abroad'];
  if (!standing) return ['needsAnswers'];
  return standing === 'caution'
    ? ['stayInDoubt', dueDate]
    : [standing === 'over' ? 'overstay' : 'mayStay', lastPermittedDay];
}

/** `dueKey` words a day that is still ahead. */
function aboutStep(situation, kind, dueKey = 'due') {
  const step = stepOf(situation, kind);
  if (!step) return ['notNeeded'];
  const { state, dueDate, application, rule } = step;
  if (application) return [application.state];
  if (state === 'done') return ['done'];
  if (!dueDate) return rule?.term?.from === 'entry' ? [situation.leftOn ? 'abroad' : 'needsAnswers'] : null;
  if (state === 'unknown') return ['unanswered', dueDate];
  if (situation.leftOn && dueDate < situation.today) return ['whenBack', dueDate];
  return [dueDate < situation.today ? 'overdue' : dueKey, dueDate];
}

const ifOpen = (situation, kind, dueKey) => {
  const step = stepOf(situation, kind);
  return step?.dueDate && step.state !== 'done' ? aboutStep(situation, kind, dueKey) : null;
};

function aboutPaper({ inUse }, type) {
  const { expiryDate, phase, inDoubtSince } = inUse[type] ?? {};
  return expiryDate && !inDoubtSince ? [phase === 'ended' ? 'ended' : 'validUntil', expiryDate] : null;
}

/** `ifPaid` gives what to add for a patent that is paid. */
function aboutPatent(situation, ifPaid) {
  const { patent, stay } = situation;
  const step = stepOf(situation, 'patent');
  if (!step) return [];
  if (step.lapsedOn) return [['lapsed', step.lapsedOn], ['helpFirst']];
  if (step.proof) return [['paid', patent.paidThrough], ifPaid(situation)];
  if (stay.needsDates) return [['needsDates']];
  const application = aboutStep(situation, 'patent', 'applyBy');
  return step.application ? [application, aboutStay(situation)] : [['noPatentYet'], application];
}

const reissue = (situation) => aboutStep(situation, 'patentReissue', 'reissueBy');

function nextPayment(situation) {
  const { monthsLeft, payBy } = situation.patent;
  if (monthsLeft === 0) return reissue(situation);
  return payBy > situation.today ? ['payBy', payBy] : ['payToday'];
}

const payment = (situation) => aboutPatent(situation, nextPayment);

function registration(situation) {
  if (situation.leftOn) return [aboutPaper(situation, 'registration'), ['abroad']];
  const { proof, lapsedOn, isOpen, dueDate } = stepOf(situation, 'registration') ?? {};
  const own =
    proof || lapsedOn ? aboutPaper(situation, 'registration') : aboutStep(situation, 'registration');
  // A move gives no more time for a registration that was due already.
  const isFirst = isOpen && dueDate < stepOf(situation, 'newAddress')?.dueDate;
  return [isFirst ? own : (ifOpen(situation, 'newAddress') ?? own)];
}

/** The day for the first registration says nothing of when it ends. */
const newRegistration = (situation) =>
  registration(situation).map((sentence) =>
    ['unanswered', 'done'].includes(sentence?.[0]) ? ['needsDates'] : sentence,
  );

function contract(situation) {
  // The days for a new contract are the worker's only if the last one ended early, which Home asks.
  if (situation.stay.caution === 'contractEnd') return aboutStay(situation);
  return (
    ifOpen(situation, 'newContract', 'contractBy') ??
    ifOpen(situation, 'contract', 'contractBy') ??
    aboutStay(situation)
  );
}

const forStatus = (status, opening) => (situation) =>
  situation.profile.status === status ? opening(situation) : [['notNeeded']];

const OPENINGS = {
  stay: (situation) => [aboutStay(situation)],
  overstay({ overdue: [first], ...situation }) {
    if (situation.stay.standing === 'over') return [aboutStay(situation)];
    return [first ? ['overdue', first.dueDate] : ['nothingOverdue'], aboutStay(situation)];
  },
  registration,
  newRegistration,
  move: (situation) =>
    ['registration', 'newAddress'].some((kind) => stepOf(situation, kind)?.isOpen)
      ? registration(situation)
      : [],
  medical: (situation) => [aboutStep(situation, 'medical'), ifOpen(situation, 'repeatMedical', 'repeatBy')],
  fingerprinting: (situation) => [aboutStep(situation, 'fingerprinting')],
  exam: (situation) => [aboutStep(situation, stepOf(situation, 'exam') ? 'exam' : 'examCertificate')],
  patent: payment,
  patentPayment: payment,
  bankDetails: payment,
  patentLapse: payment,
  patentReissue: (situation) => aboutPatent(situation, reissue),
  employmentNotice: (situation) => [aboutStep(situation, 'employmentNotice')],
  eaeu: (situation) => (situation.profile.status === 'eaeu' ? [['eaeu'], contract(situation)] : []),
  visa: forStatus('visa', (situation) => [
    aboutPaper(situation, 'visa') ?? ['needsDates'],
    ifOpen(situation, 'visaExtension', 'extendBy'),
  ]),
  workPermit: forStatus('visa', (situation) => [
    aboutPaper(situation, 'workPermit') ?? aboutStep(situation, 'workPermit'),
    ifOpen(situation, 'permitExtension', 'extendBy'),
  ]),
  insurance: (situation) => [aboutPaper(situation, 'insurance')],
  newPassport: (situation) => [
    ifOpen(situation, 'passportNotice') ??
      ifOpen(situation, 'patentAmendment') ??
      aboutPaper(situation, 'passport'),
  ],
  amina: (situation) => (stepOf(situation, 'amina') ? [] : [['notNeeded']]),
  tripHome: (situation) => (stepOf(situation, 'patent')?.proof ? payment(situation) : [aboutStay(situation)]),
  lostJob(situation) {
    const { status } = situation.profile;
    // "Until your visa ends" could be false comfort, and so could a contract that the app still takes to be running.
    if (status === 'patent') return payment(situation);
    return status === 'eaeu' && situation.contractEnd ? [contract(situation)] : [];
  },
  lostDocuments: (situation) => [ifOpen(situation, 'lostMigrationCard')],
};

/** Up to two sentences, each `[key, day]`. */
export const openingOn = (id, situation) =>
  (situation.profile.status && OPENINGS[id]?.(situation).filter(Boolean)) || [];
