/** One account's images. Every query names the owner, so another account's id finds nothing. */
export function ownedImages(db, userId) {
  const owned = (query) => query.where('userId', '=', userId);
  const select = () => owned(db.selectFrom('images'));
  // What is removed is named, so that its objects can be deleted too.
  const removal = () => owned(db.deleteFrom('images')).returning('objectKey');

  return {
    find: (id) =>
      select().select(['contentType', 'sealed', 'objectKey']).where('id', '=', id).executeTakeFirst(),
    sizeOf: async (id) => (await select().select('bytes').where('id', '=', id).executeTakeFirst())?.bytes,
    list: () => select().select(['id', 'bytes', 'unusedSince']).execute(),
    insert: (image) =>
      db
        .insertInto('images')
        .values({ ...image, userId })
        .execute(),
    update: (id, changes) => owned(db.updateTable('images')).set(changes).where('id', '=', id).execute(),
    remove: (id) => removal().where('id', '=', id).execute(),
    removeAll: () => removal().execute(),
  };
}
