// Which record a scanned passport goes into, given those that the vault already holds.
import { papersAtHand } from '../documents/atHand.js';
import {
  currentDocument,
  documentFromValues,
  documentValues,
  editionsOf,
  nextDocumentId,
  officialName,
} from '../documents/index.js';
import { choiceEdits } from '../documents/inUse.js';
import { isFilled } from '../documents/values.js';
import { pagesOf } from '../pages/index.js';
import { situationAfter } from '../situation/index.js';
import { agrees, readingsOf, ZONE_FIELDS } from './readings.js';
import { rowFor } from './rows.js';

/**
 * @typedef {object} Filing
 * @property {'first'|'same'|'new'|'earlier'|'beside'|'notMine'} as What the scan is to its `rival`. `beside`
 *   is an ID card to a passport, or the reverse.
 * @property {string[]} choices What the worker must choose from, where the pages alone do not tell.
 * @property {?object} rival The stored passport that the scan is held against. It may be only photographed.
 * @property {object[]} differences From the rival, as `{name, field, before, after}`.
 * @property {string} id The record to write.
 * @property {?string} renewalId Where an unsaved renewal moves, when the scan takes its id and is not it.
 */

const IDENTITY = ['surname', 'givenNames', 'birthDate', 'sex', 'personalNumber'];
const MOST_SLIPS = 2;

const kindOf = ({ kind }) => kind ?? 'passport';
const bare = (text) => text.replace(/[^A-Z\d]/g, '');

/** A marriage or a slip changes one value. Twins differ only in their given names. */
function looksLikeAnotherPerson(differences) {
  const changed = differences
    .filter(({ name, before, after }) => IDENTITY.includes(name) && bare(before) !== bare(after))
    .map(({ name }) => name);
  return changed.length > 1 || changed.includes('givenNames');
}

const mayBeSlip = (typed, read) =>
  typed.length === read.length && [...typed].filter((sign, at) => sign !== read[at]).length <= MOST_SLIPS;

const isOlder = (scanned, stored) =>
  scanned.expiryDate < stored.expiryDate && !(scanned.issueDate > stored.issueDate);

/** What the scan can be, the likeliest first. One alone needs no question. */
function possibilities({ scanned, stored, differences, hasPages }) {
  if (isFilled(stored.number) && stored.number === scanned.number) return ['same'];
  if (!isFilled(stored.number) && differences.length === 0)
    return hasPages ? ['same', 'new', 'earlier'] : ['first'];
  if (differences.length === 0) return ['same'];

  function own() {
    if (isFilled(stored.number) && mayBeSlip(stored.number, scanned.number))
      return ['same', 'new', 'earlier'];
    if (isFilled(stored.number) && kindOf(stored) !== scanned.kind) return ['beside'];
    if (isFilled(stored.number) && isOlder(scanned, stored)) return ['earlier'];
    return scanned.expiryDate > stored.expiryDate ? ['new', 'same'] : ['new', 'same', 'earlier'];
  }
  return looksLikeAnotherPerson(differences) ? [...own(), 'notMine'] : own();
}

function rivalOf(scanned, vault) {
  const editions = editionsOf(vault, { type: 'passport' });
  return (
    editions.find(({ fields }) => fields.number === scanned.number) ??
    editions.find(({ fields }) => kindOf(fields) === scanned.kind) ??
    papersAtHand(vault).find(({ type }) => type === 'passport')
  );
}

function differencesFrom(stored, readings, typed) {
  return ZONE_FIELDS.filter((name) => isFilled(stored[name]))
    .map((name) => rowFor(name, readings[name], { known: stored, typed, accepted: {} }))
    .filter(({ name, value, reading }) => !agrees(name, value, stored, reading))
    .map(({ name, field, value }) => ({ name, field, before: stored[name], after: value }));
}

function idsFor(as, rival, { documents, freshId }) {
  if (as === 'notMine') return { id: freshId };
  if (rival && ['first', 'same'].includes(as)) return { id: rival.id };
  if (as === 'new') return { id: nextDocumentId([...documents, rival], 'passport') };
  const id = nextDocumentId(documents, 'passport');
  return as === 'first' ? { id } : { id, renewalId: nextDocumentId([{ type: 'passport', id }], 'passport') };
}

/**
 * `answer` is the worker's choice, if they have made one. `vault` is the situation with `pages`, and a `freshId`.
 * @returns {Filing}
 */
export function filingOf(parsed, { typed, answer }, vault) {
  const readings = readingsOf(parsed);
  const valueOf = (name) => [name, rowFor(name, readings[name], { known: {}, typed, accepted: {} }).value];
  const read = ['number', 'issueDate', 'expiryDate'].map(valueOf).filter(([, value]) => isFilled(value));
  const scanned = { number: '', kind: parsed.kind, ...Object.fromEntries(read) };

  const rival = rivalOf(scanned, vault);
  const stored = documentValues(rival);
  const differences = differencesFrom(stored, readings, typed);
  const hasPages = pagesOf(vault.pages, rival?.id).length > 0;
  const possible = possibilities({ scanned, stored, differences, hasPages });
  const as = possible.includes(answer) ? answer : possible[0];
  return {
    as,
    choices: possible.length > 1 ? possible : [],
    rival,
    differences,
    ...idsFor(as, rival, vault),
  };
}

/** It has no dates, which would become this worker's deadlines. */
function asOtherPaper(passport) {
  const { surname, givenNames, number } = passport.fields;
  const title = [officialName(passport), surname, givenNames].filter(Boolean).join(' ');
  return { id: passport.id, ...documentFromValues('other', { title, number }) };
}

/** The passport that must be in use afterwards, whatever the dates say. Null leaves it to them. */
function wantedInUse({ as, rival }, document, vault) {
  const current = currentDocument(vault, 'passport');
  if (as === 'new' && (!current || rival === current)) return document;
  if (!current || current.id === document.id) return null;
  const isSpareCard = document.fields.kind === 'idCard' && vault.inUse.passport.phase !== 'ended';
  return as === 'earlier' || isSpareCard ? current : null;
}

/** The edits that store a confirmed review, made at the instant `now`. */
export function filingEdits({ filing, document }, vault, now) {
  const { as, rival, renewalId } = filing;
  const saving = (paper) => ({ kind: 'document', id: paper.id, body: { ...paper, updatedAt: now } });
  if (as === 'notMine') return [saving(asOtherPaper(document))];

  const needsOwnRecord = as === 'new' && !vault.documents.includes(rival);
  const moved = renewalId ? pagesOf(vault.pages, document.id) : [];
  const edits = [
    ...(needsOwnRecord ? [saving({ id: rival.id, ...documentFromValues('passport', {}) })] : []),
    ...moved.map(({ id }) => ({ kind: 'page', id, changes: { documentId: renewalId } })),
    saving(document),
  ];
  const wanted = wantedInUse(filing, document, vault);
  const after = situationAfter(vault, edits);
  const isOverruled = wanted && currentDocument(after, 'passport').id !== wanted.id;
  return isOverruled ? [...edits, ...choiceEdits(after, wanted)] : edits;
}
