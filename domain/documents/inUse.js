// Which edition of each paper is in use. Dates decide, not the order of entry, and the worker can overrule them.
import { compareDays } from '../calendar/index.js';
import { eventEdit, eventsOf } from '../events/index.js';
import { placeOf } from './editions.js';
import { DOCUMENT_TYPES, specOf } from './specs.js';
import { describePaper, needsPassportInstead } from './status.js';

const RANKS = ['valid', 'undated', 'ended', 'upcoming', 'superseded'];

const supersedes = (one, other) =>
  !specOf(one.document).canOverlap &&
  ['valid', 'ended'].includes(one.phase) &&
  one.startDate > other.startDate;

function rankOf(paper, latest, profile) {
  if (supersedes(latest, paper)) return RANKS.indexOf('superseded');
  const isDoubtful = paper.inDoubtSince || needsPassportInstead(paper.document.fields, profile);
  return RANKS.indexOf(paper.phase === 'valid' && isDoubtful ? 'undated' : paper.phase);
}

const lastEnteredFirst = ({ document: a }, { document: b }) =>
  placeOf(b).edition - placeOf(a).edition || (a.id < b.id ? 1 : -1);

/** By a date that all of them have. Of those that have not begun, the one that begins first leads. */
function latestFirst(papers) {
  const dates = ['startDate', 'expiryDate'].filter((name) => papers.every((paper) => paper[name]));
  const sign = papers[0]?.phase === 'upcoming' ? -1 : 1;
  return papers.sort(
    (a, b) =>
      dates.map((name) => sign * compareDays(b[name], a[name])).find(Boolean) ?? lastEnteredFirst(a, b),
  );
}

/** A choice holds until the dates favour yet another edition, or the chosen one ends. */
function withChoice(ordered, known) {
  const holdsFor = (paper) => (choice) =>
    choice.documentId === paper.document.id &&
    choice.insteadOf === ordered[0].document.id &&
    !(paper.phase === 'ended' && paper.expiryDate >= choice.day);
  const chosen = ordered.find((paper) => eventsOf(known, 'chosen').some(holdsFor(paper))) ?? ordered[0];
  return [chosen, ...ordered.filter((paper) => paper !== chosen)].map((paper) => ({
    ...paper,
    isInUse: paper === chosen,
    isFirstByDates: paper === ordered[0],
  }));
}

function inOrder(editions, known) {
  // If any edition supersedes a paper, so does the latest that can.
  const dated = editions
    .filter(({ startDate }) => startDate)
    .sort((a, b) => compareDays(b.startDate, a.startDate));
  const latest = dated.find((paper) => supersedes(paper, dated.at(-1))) ?? editions[0];
  const ranks = editions.map((paper) => rankOf(paper, latest, known.profile));
  const ordered = RANKS.flatMap((_, rank) => latestFirst(editions.filter((paper, at) => ranks[at] === rank)));
  return withChoice(ordered, known);
}

function papersOfType(type, known) {
  const byStem = new Map();
  for (const document of known.documents.filter((each) => each.type === type && !each.trashedAt)) {
    const { stem } = placeOf(document);
    if (!byStem.has(stem)) byStem.set(stem, []);
    byStem.get(stem).push(describePaper(document, known));
  }
  return [...byStem.values()]
    .map((editions) => inOrder(editions, known))
    .sort(([a], [b]) => compareDays(b.startDate, a.startDate) || lastEnteredFirst(a, b))
    .flat();
}

/** `papers` has all that are not in the trash, each one in use before its other editions. `inUse` is by type. */
export function papersOf(known) {
  const lists = DOCUMENT_TYPES.map((type) => papersOfType(type, known)).filter(({ length }) => length > 0);
  return { papers: lists.flat(), inUse: Object.fromEntries(lists.map(([first]) => [first.type, first])) };
}

/** The edits that put `document` in use. */
export function choiceEdits({ papers, today }, document) {
  const { stem } = placeOf(document);
  const byDates = papers.find(
    (paper) => paper.isFirstByDates && paper.type === document.type && placeOf(paper.document).stem === stem,
  );
  const choice = { type: 'chosen', day: today, documentId: document.id, insteadOf: byDates.document.id };
  return [eventEdit(['chosen', stem], choice)];
}
