/**
 * Most syncs find nothing new. This answers those with one read that is compiled once, and gives null
 * for any request that needs the whole exchange.
 */
export function createIdleSync({ db, reference, now }) {
  const query = db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['usedGeneration', 'syncEpoch', 'lastSequence', reference.versionInForce.as('referenceVersion')])
    .where('sessions.id', '=', 'the last parameter')
    .compile();

  return async ({ sessionId, generation }, request) => {
    if (!Array.isArray(request?.changes) || request.changes.length > 0) return null;
    const { rows } = await db.executeQuery({ ...query, parameters: query.parameters.with(-1, sessionId) });
    if (rows.length === 0) return null;

    const [{ usedGeneration, syncEpoch: epoch, lastSequence: cursor, referenceVersion }] = rows;
    if (generation > usedGeneration || request.epoch !== epoch || request.cursor !== cursor) return null;
    return { cursor, more: false, changes: [], epoch, rejected: [], referenceVersion, serverTime: now() };
  };
}
