/** One account's images. They are BLOBs, so they depend on no file path and no cache. */
export function createImageRepository(asOwner, { select, toBytes }) {
  const readColumn = (column) => (id) =>
    asOwner(async ({ all }) => {
      const [row] = await all(
        `SELECT ${select(column)} AS content FROM images WHERE owner = ? AND id = ?`,
        id,
      );
      return row ? toBytes(row.content) : null;
    });

  return {
    /** Maps each stored image to the epoch of the server that holds it, or null while it is unsent. */
    loadIndex: () =>
      asOwner(async ({ all }) => {
        const rows = await all('SELECT id, sent_epoch FROM images WHERE owner = ?');
        return new Map(rows.map((row) => [row.id, row.sent_epoch]));
      }),
    bytes: readColumn('bytes'),
    thumbnail: readColumn('thumbnail'),
    save: ({ id, sentEpoch, thumbnail, bytes }) =>
      asOwner(({ run }) =>
        run(
          'INSERT OR REPLACE INTO images (owner, id, sent_epoch, thumbnail, bytes) VALUES (?, ?, ?, ?, ?)',
          id,
          sentEpoch,
          thumbnail,
          bytes,
        ),
      ),
    markSent: (id, epoch) =>
      asOwner(({ run }) =>
        run(
          `WITH target (owner, id) AS (VALUES (?, ?))
           UPDATE images SET sent_epoch = ? WHERE (owner, id) IN target`,
          id,
          epoch,
        ),
      ),
    remove: (id) => asOwner(({ run }) => run('DELETE FROM images WHERE owner = ? AND id = ?', id)),
  };
}
