import { patentCover, typedMonths } from '../patent/index.js';
import { countReceipts } from './counting.js';
import { reviewPaper } from './filing.js';
import { groupSheets } from './grouping.js';
import { ownInnsOf, reviewReceipt } from './receipts.js';
import { isUnfinished } from './sheets.js';
import { reviewSlip } from './slip.js';

/**
 * What the sheets in "Add papers" come to.
 *
 * @typedef {object} Review
 * @property {object[]} items All that follow, in the order of their sheets. Each is a group (grouping.js) with `rows`.
 * @property {object[]} papers See filing.js. An unknown one is kept as `other`, and `isUnknown`.
 * @property {object[]} receipts See receipts.js and counting.js.
 * @property {object[]} slips See slip.js.
 * @property {object[]} passports Data pages, which the passport's own scan confirms.
 * @property {object[]} waiting Those that are still being read.
 * @property {object[]} counts See counting.js.
 * @property {?object} cover That of the latest patent that the receipts pay for.
 * @property {?object} typedQuestion Whether the receipts are among the `typed` months: the `answer`, and the
 *   cover `ifYes` and `ifNo`.
 * @property {?string} obstacleId The first item with a malformed value or an open question, or TYPED_QUESTION.
 */

export const TYPED_QUESTION = 'typedMonths';

function kindOf({ type, sheets }) {
  const isWaiting = (sheet) => !sheet.imageId || (isUnfinished(sheet) && !sheet.chosenType && !sheet.reading);
  if (sheets.some(isWaiting)) return 'waiting';
  if (type === 'passport' && sheets.some(({ reading, chosenType }) => reading?.type === type && !chosenType))
    return 'passport';
  return { receipt: 'receipt', paymentSlip: 'slip' }[type] ?? 'paper';
}

/** Each paper is filed among the documents as those before it have left them. */
function reviewPapers(groups, known) {
  let { documents } = known;
  const papers = groups.map((group) => {
    const paper = reviewPaper({ ...group, type: group.type ?? 'other' }, { ...known, documents });
    documents = [...documents.filter(({ id }) => id !== paper.document.id), paper.document];
    return group.type ? paper : { ...paper, isUnknown: true, rows: [] };
  });
  return { papers, documents };
}

const isBlocked = ({ rows, question, answers, needsMonths, payment }) =>
  rows.some(({ problem }) => problem) ||
  (question && answers[question] === undefined) ||
  (needsMonths && !payment.months);

const coverOf = (count) => (count ? patentCover(count.patent, count.payments) : null);

function settleReceipts(reviewed, payments) {
  const [ifYes, ifNo] = [true, false].map((answer) => countReceipts(reviewed, payments, answer));
  const answer = reviewed.map(({ answers }) => answers.areAmongTyped).find((given) => given !== undefined);
  const { receipts, counts } = answer === false ? ifNo : ifYes;
  const asked = ifYes.counts.findLastIndex(({ isAnswerUsed }) => isAnswerUsed);
  const typedQuestion =
    asked < 0
      ? null
      : {
          answer,
          typed: typedMonths(ifYes.counts[asked].patent),
          ifYes: coverOf(ifYes.counts[asked]),
          ifNo: coverOf(ifNo.counts[asked]),
        };
  return { receipts, counts, typedQuestion, cover: coverOf(counts.at(-1)) };
}

/** A new patent's months are not asked for where its receipts tell them without a gap. */
function withoutCountedMonths(paper, counts) {
  const count = counts.find(({ patent }) => patent.id === paper.document.id);
  if (!count?.gainsTypedMonths || coverOf(count).latePayments.length > 0) return paper;
  return {
    ...paper,
    rows: paper.rows.filter(({ field, state }) => field.name !== 'monthsPaid' || state === 'typed'),
  };
}

/**
 * @param {Sheet[]} sheets
 * @param {Situation & {pages: object[]}} situation
 * @returns {Review}
 */
export function reviewSheets(sheets, situation) {
  const groups = groupSheets(sheets).map((group) => ({ ...group, kind: kindOf(group), rows: [] }));
  const ofKind = (wanted) => groups.filter(({ kind }) => kind === wanted);
  const { papers, documents } = reviewPapers(ofKind('paper'), situation);
  const known = { ...situation, documents, ownInns: ownInnsOf(documents, sheets) };
  const slips = ofKind('slip').map((group) => reviewSlip(group, known));
  const settled = settleReceipts(
    ofKind('receipt').map((group) => reviewReceipt(group, known)),
    known.payments,
  );

  const reviewed = [
    ...papers.map((paper) => withoutCountedMonths(paper, settled.counts)),
    ...slips,
    ...settled.receipts,
  ];
  const items = groups.map((group) => reviewed.find(({ id }) => id === group.id) ?? group);
  const isUnanswered = settled.typedQuestion && settled.typedQuestion.answer === undefined;
  const obstacleId = items.find(isBlocked)?.id ?? (isUnanswered ? TYPED_QUESTION : null);
  return {
    ...settled,
    items,
    papers,
    slips,
    passports: ofKind('passport'),
    waiting: ofKind('waiting'),
    obstacleId,
  };
}
