export async function readSecret(db, name) {
  const row = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

/** The stored value, which is `candidate` only if there was none. Two servers that race get the same. */
export async function settleSecret(db, name, candidate) {
  await db
    .insertInto('secrets')
    .values({ name, value: candidate })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readSecret(db, name);
}
