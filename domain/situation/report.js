/** The situation's conclusions as plain data, for the `situation` command. */
export function situationReport({
  inRussia,
  readiness,
  next,
  overdue,
  deadlines,
  allSteps,
  stay,
  patent,
  inUse,
}) {
  // Of several papers of one type, the one that ends first.
  const soonest = deadlines.filter(
    ({ subject }, at) => deadlines.findIndex((each) => each.subject === subject) === at,
  );
  return {
    inRussia,
    readiness: readiness.percent,
    next: next?.subject ?? null,
    overdue: overdue.map(({ subject }) => subject),
    deadlines: Object.fromEntries(soonest.map(({ subject, dueDate }) => [subject, dueDate])),
    steps: Object.fromEntries(allSteps.map(({ kind, state, dueDate }) => [kind, { state, dueDate }])),
    stay: { lastPermittedDay: stay.lastPermittedDay, standing: stay.standing },
    patent: patent && { paidThrough: patent.paidThrough, standing: patent.standing },
    inUse: Object.fromEntries(Object.entries(inUse).map(([type, { document }]) => [type, document.id])),
  };
}
