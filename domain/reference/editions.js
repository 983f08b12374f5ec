// Tables that were written for another release of the app.
import { ValidationError } from 'yup';
import { defaultReference } from './index.js';
import { referenceSchema } from './schema.js';

// The kinds of rule that an edition with no table of fees can't have heard of.
const LATER_KINDS = /^(lost|heldPaper|newAddress|passportNotice|returnNotice|income)/;

const bundledRulesOf = (isWanted) => defaultReference.rules.filter(({ kind }) => isWanted(kind));

/** An operator's edition for an earlier release, with the tables and kinds of rule that came after it. */
export function withLaterAdditions(tables) {
  if (!Array.isArray(tables?.rules)) return tables;
  const { version, rules, stayLimits, citizenships, calendar, regions, clinics, sources, ...later } =
    defaultReference;
  const isMissing = (kind) => LATER_KINDS.test(kind) && !tables.rules.some((rule) => rule?.kind === kind);
  return { ...later, ...tables, rules: [...tables.rules, ...(tables.fees ? [] : bundledRulesOf(isMissing))] };
}

function faultsIn(tables) {
  try {
    referenceSchema.validateSync(tables, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner;
  }
}

/** A copy without the columns that this app doesn't know, and without the rows that name an unknown kind. */
function knownPart(tables, faults) {
  const copy = JSON.parse(JSON.stringify(tables));
  const unknownRows = new Set();
  for (const { type, path, params } of faults) {
    const keys = path?.match(/[^.[\]"]+/g) ?? [];
    const valueAt = (depth) => keys.slice(0, depth).reduce((value, key) => value[key], copy);
    if (type === 'noUnknown') for (const key of params.unknown.split(', ')) delete valueAt(keys.length)[key];
    if (type === 'oneOf') unknownRows.add(valueAt(2));
  }
  const knownRows = (table) => (Array.isArray(table) ? table.filter((row) => !unknownRows.has(row)) : table);
  const known = Object.fromEntries(Object.entries(copy).map(([name, table]) => [name, knownRows(table)]));
  if (!Array.isArray(known.rules)) return known;
  // A duty whose new rule can't be read keeps a date: the old one, under the notice to update.
  const fallbacks = bundledRulesOf((kind) => [...unknownRows].some((row) => row.kind === kind));
  const isKept = ({ id }) => known.rules.some((rule) => rule?.id === id);
  return { ...known, rules: [...known.rules, ...fallbacks.filter((rule) => !isKept(rule))] };
}

/**
 * As much of a server's tables as this app understands. `needsNewerApp` says that something was left out.
 * Where nothing can be used, the tables `inHand` stay, with the same notice.
 */
export function readEdition(received, inHand) {
  const tables = withLaterAdditions(received);
  const faults = faultsIn(tables);
  if (faults.length === 0) return tables;
  const known = knownPart(tables, faults);
  return { ...(faultsIn(known).length === 0 ? known : inHand), version: tables.version, needsNewerApp: true };
}
