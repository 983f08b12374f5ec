export const savedMark = (kind, { marks }) => marks.find(({ id }) => id === kind) ?? null;

/** Whether what was said for the term from `saidFor`, and done on `doneOn`, holds for the term from `start`. */
export function holdsFor(start, saidFor, doneOn) {
  // A start that moves back was corrected, so only a later one begins a new term.
  return !start || (saidFor ? saidFor >= start || doneOn > start : !doneOn || doneOn >= start);
}

/**
 * What the worker saved about a step, if it holds for the present round. A round begins with an entry
 * (`forEntry`), with the day that a duty's term runs from (`forDay`), or when the step's paper `lapsedOn`.
 */
export function markFor(kind, { forEntry, forDay, lapsedOn }, facts) {
  const mark = savedMark(kind, facts);
  if (!mark) return null;
  const doneOn = mark.state === 'done' ? mark.doneOn : null;
  const holds = lapsedOn
    ? mark.forLapse === lapsedOn || doneOn > lapsedOn
    : holdsFor(forEntry, mark.forEntry, doneOn) && holdsFor(forDay, mark.forDay, doneOn);
  return holds ? mark : null;
}
