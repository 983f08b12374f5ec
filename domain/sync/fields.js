// A field is the unit of merging: a top-level key of a body, or one entry of a collection, as in `fields.address`.
import { dequal } from 'dequal/lite';
import { TRASH_KEYS } from '../documents/trash.js';
import { lookUp } from '../lookUp.js';
import { PICTURE_KEYS } from '../pages/records.js';
import { RECEIPT_KEYS, SLIP_KEYS } from '../payments/records.js';

/**
 * What is special about a kind's keys. A kind needs no row.
 * - `together`: keys that only make sense as one value, by the name of their field.
 * - `sets`: lists of names, in which each name is a field.
 * - `computed`: fields that the worker does not enter. The later value wins, and no conflict is shown.
 */
const RULES = {
  user: {
    together: { holdsPermit: ['holdsPermit', 'holdsPermitForEntry'] },
    computed: ['language', 'disclaimerAcceptedAt', 'isCatchingUp'],
  },
  page: { together: { image: PICTURE_KEYS }, computed: ['order'] },
  manualPayment: { together: { receipt: RECEIPT_KEYS } },
  paymentSlip: { together: { slip: SLIP_KEYS }, computed: ['slip'] },
  slipDetails: { computed: ['lastSlip'] },
  photo: { together: { image: ['imageId', 'background'] } },
  step: {
    together: { state: ['state', 'doneAt', 'doneOn', 'isDayGiven'] },
    sets: ['checked'],
    computed: ['forEntry', 'forDay', 'forLapse', 'earlierDoneOn'],
  },
  examProgress: {
    together: {
      lastAnswer: ['card', 'seen', 'lastRight', 'answers'],
      firstAnswer: ['firstRight', 'firstAt'],
    },
    computed: ['lastAnswer', 'firstAnswer'],
  },
  event: { together: { paper: ['documentId', 'insteadOf'] } },
  formDraft: { computed: ['generatedAt', 'grounds'] },
  cv: { computed: ['grounds', 'seenContracts'] },
};
const MAPS = ['fields', 'values'];
const ALWAYS_COMPUTED = ['updatedAt', ...TRASH_KEYS];

const rulesOf = (kind) => ({ together: {}, sets: [], computed: [], ...lookUp(RULES, kind) });
const isMap = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

// Bodies keep unknown keys, which must not be mistaken for an entry or for keys that go together.
const UNKNOWN = '?';
const isAmbiguous = (key, together) => /[.?]/.test(key) || Object.hasOwn(together, key);

export const isComputed = (kind, field) => [...ALWAYS_COMPUTED, ...rulesOf(kind).computed].includes(field);

export const isBlank = (value) =>
  typeof value === 'object' && value !== null ? Object.values(value).every(isBlank) : (value ?? '') === '';

/** A body as a Map from field to value. A collection is itself a field, with an empty value. */
export function fieldsOf(kind, body) {
  const { together, sets } = rulesOf(kind);
  const fields = new Map();
  for (const [key, value] of Object.entries(body ?? {})) {
    const group = Object.keys(together).find((name) => together[name].includes(key));
    if (group) fields.set(group, { ...fields.get(group), [key]: value });
    else if (MAPS.includes(key) && isMap(value)) {
      fields.set(key, {});
      for (const [name, entry] of Object.entries(value)) fields.set(`${key}.${name}`, entry);
    } else if (sets.includes(key) && Array.isArray(value)) {
      fields.set(key, []);
      for (const name of value) fields.set(`${key}.${name}`, true);
    } else fields.set(isAmbiguous(key, together) ? UNKNOWN + key : key, value);
  }
  return fields;
}

/** The reverse of `fieldsOf`. Undefined values are left out. */
export function bodyOf(kind, fields) {
  const { together, sets } = rulesOf(kind);
  const keys = [];
  const collections = new Map();
  for (const [field, value] of fields) {
    if (value === undefined) continue;
    const dot = field.indexOf('.');
    if (field.startsWith(UNKNOWN)) keys.push([field.slice(1), value]);
    else if (Object.hasOwn(together, field)) keys.push(...Object.entries(value));
    else if (dot < 0) keys.push([field, value]);
    else {
      const key = field.slice(0, dot);
      if (!collections.has(key)) collections.set(key, []);
      collections.get(key).push([field.slice(dot + 1), value]);
    }
  }
  for (const [key, entries] of collections)
    keys.push([key, sets.includes(key) ? entries.map(([name]) => name) : Object.fromEntries(entries)]);
  return Object.fromEntries(keys);
}

export const namesIn = (...maps) => [...new Set(maps.flatMap((map) => [...map.keys()]))];

/** The fields in which two bodies differ. */
export function differingFields(kind, one, other) {
  const [these, those] = [fieldsOf(kind, one), fieldsOf(kind, other)];
  return namesIn(these, those).filter((field) => !dequal(these.get(field), those.get(field)));
}

/** `body` with the named fields as they are in `source`. */
export function withFields(kind, body, source, names) {
  const taken = fieldsOf(kind, source);
  return bodyOf(kind, new Map([...fieldsOf(kind, body), ...names.map((name) => [name, taken.get(name)])]));
}

/** `body` with the keys of `changes`. Those inside `fields` and `values` are laid over it by name. */
export function withChanges(body, changes) {
  const maps = MAPS.filter((key) => isMap(changes[key])).map((key) => [
    key,
    { ...body?.[key], ...changes[key] },
  ]);
  return { ...body, ...changes, ...Object.fromEntries(maps) };
}
