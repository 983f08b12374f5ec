import { dequal } from 'dequal/lite';
import { isErased, rescued } from '../documents/trash.js';
import { bodyOf, isBlank, isComputed, namesIn } from './fields.js';
import { editedVersion, hasHeard, heardBy, lineageOf, stampedFields } from './lineage.js';
import { bodyProblem } from './records.js';

const KINDS_WITH_TRASH = ['document', 'page'];

/** Deleted, or emptied for good. */
export const isGone = ({ kind, body }) => !body || (kind === 'document' && isErased(body));

/** A paper or page that is deleted for good. Its lost versions go with it. */
export const isErasure = (version) => KINDS_WITH_TRASH.includes(version.kind) && isGone(version);

/** The `{value, stamp}` that stands for one field, given each side's version and its entry for the field. */
function winnerOf([one, mine], [other, theirs]) {
  const isMineReplaced = !mine || hasHeard(other, mine.stamp);
  const isTheirsReplaced = !theirs || hasHeard(one, theirs.stamp);
  if (isMineReplaced !== isTheirsReplaced) return isMineReplaced ? theirs : mine;
  if (!mine || !theirs) return undefined;
  // A form saves its empty fields too, and those must not beat what another phone has filled in.
  if (isBlank(mine.value) !== isBlank(theirs.value)) return isBlank(mine.value) ? theirs : mine;
  return mine.stamp > theirs.stamp ? mine : theirs;
}

function fieldByField(one, other) {
  const [these, those] = [stampedFields(one), stampedFields(other)];
  const fields = namesIn(these, those)
    .map((name) => [name, winnerOf([one, these.get(name)], [other, those.get(name)])])
    .filter(([, winner]) => winner);
  const body = bodyOf(
    one.kind,
    fields.map(([name, { value }]) => [name, value]),
  );
  // Two good edits can make a bad whole, such as a trip that ends before it starts.
  return bodyProblem(one.kind, body) ? null : { body, fields };
}

const asWhole = (version) => ({ body: version.body, fields: stampedFields(version) });

/** The stamped fields in which the worker entered something. */
const workIn = (version) =>
  [...stampedFields(version)].filter(
    ([name, { value }]) => !isBlank(value) && !isComputed(version.kind, name),
  );

const unseenWork = (version, other) => workIn(version).filter(([, { stamp }]) => !hasHeard(other, stamp));

/** A paper or page that one phone went on with while the `other` deleted it. */
function needsRescue(version, other) {
  if (!KINDS_WITH_TRASH.includes(version.kind) || isGone(version)) return false;
  const hasNewWork = unseenWork(version, other).length > 0;
  const isInUse = !version.body.trashedAt;
  if (!other.body) return hasNewWork || isInUse;
  const trashing = stampedFields(other).get('trashedAt');
  if (!trashing?.value) return false;
  const wasRestored = isInUse && hasHeard(version, trashing.stamp);
  return isGone(other) ? hasNewWork || wasRestored : hasNewWork && isInUse && !wasRestored;
}

/**
 * Joins two versions of a record, neither of which had heard of the other, as the version `stamp`.
 * @returns {{merged: import('./lineage.js').Version, losers: {body: object, fields: string[]}[]}} Each loser
 * names the fields of its `body` that were beaten unseen.
 */
export function mergeVersions(one, other, { stamp, now }) {
  const { kind, id } = one;
  const sides = [
    [one, other],
    [other, one],
  ];
  const [toRescue] = sides.find((pair) => needsRescue(...pair)) ?? [];
  const later = one.stamp > other.stamp ? one : other;
  const byField = ![one, other].some(isGone) && fieldByField(one, other);
  const { body, fields } = byField || asWhole(toRescue ?? later);
  const joined = { kind, id, body, stamp, lineage: lineageOf(stamp, fields, [one, other].flatMap(heardBy)) };
  const merged = toRescue ? editedVersion(joined, { ...joined, body: rescued(body, now) }) : joined;

  const standing = new Map(fields);
  const isBeaten = ([name, { value }]) => !dequal(value, standing.get(name)?.value);
  const losers = sides.map(([version, rival]) => {
    const beaten = unseenWork(version, rival).filter(isBeaten);
    // What could not be merged can only be restored whole.
    const lost = beaten.length > 0 && !byField ? workIn(version).filter(isBeaten) : beaten;
    return { body: version.body, fields: lost.map(([name]) => name) };
  });
  return { merged, losers: losers.filter((loser) => loser.fields.length > 0) };
}
