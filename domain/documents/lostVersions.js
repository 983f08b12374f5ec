import { DOCUMENT_SPECS } from './specs.js';
import { daysKept, isErased } from './trash.js';
import { documentValues } from './values.js';

/**
 * The versions of `document` that lost a sync conflict and still differ from it, latest first, each with
 * `differences`: `[{field, lost, kept}]`. A deletion that lost to an edit has nothing to bring back.
 */
export function lostVersionsOf(lostVersions, document, now) {
  const kept = documentValues(document);
  function differencesOf(body) {
    const lost = documentValues(body);
    return DOCUMENT_SPECS[document.type].fields
      .map((field) => ({ field, lost: lost[field.name], kept: kept[field.name] }))
      .filter((difference) => difference.lost !== difference.kept);
  }
  return lostVersions
    .filter(({ recordKind, recordId }) => recordKind === 'document' && recordId === document?.id)
    .filter(({ body, lostAt }) => body && !isErased(body) && daysKept(lostAt, now) > 0)
    .map(({ id, lostAt, body }) => ({ id, lostAt, differences: differencesOf(body) }))
    .filter(({ differences }) => differences.length > 0)
    .sort((a, b) => Date.parse(b.lostAt) - Date.parse(a.lostAt));
}
