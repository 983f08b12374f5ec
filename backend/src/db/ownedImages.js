/** One account's images. Every query names the owner, so another account's id finds nothing. */
export function ownedImages(db, userId) {
  const owned = (query) => query.where('userId', '=', userId);
  const select = () => owned(db.selectFrom('images'));

  return {
    find: (id) => select().select(['contentType', 'sealed']).where('id', '=', id).executeTakeFirst(),
    list: () => select().select(['id', 'bytes', 'unusedSince']).execute(),
    insert: (image) =>
      db
        .insertInto('images')
        .values({ ...image, userId })
        .execute(),
    setUnusedSince: (id, unusedSince) =>
      owned(db.updateTable('images')).set({ unusedSince }).where('id', '=', id).execute(),
    remove: (id) => owned(db.deleteFrom('images')).where('id', '=', id).execute(),
  };
}
