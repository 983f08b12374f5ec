const MARK_SENT = 'INSERT OR REPLACE INTO sent_images (owner, id, epoch) VALUES (?, ?, ?)';
const MARK_UNSENT = 'DELETE FROM sent_images WHERE owner = ? AND id = ?';

/** Maps each stored image to the epoch of the server that holds it, or null while it is unsent. */
export async function readImageIndex({ all }) {
  const rows = await all(
    'SELECT id, epoch FROM images LEFT JOIN sent_images USING (owner, id) WHERE owner = ?',
  );
  return new Map(rows.map(({ id, epoch }) => [id, epoch]));
}

/** One account's images. They are BLOBs, so they depend on no file path and no cache. */
export function createImageRepository({ asOwner, shrink, cipher, blobs: { select, toBytes } }) {
  const readColumn = (column) => async (id) => {
    const [row] = await asOwner(({ all }) =>
      all(`SELECT ${select(column)} AS content FROM images WHERE owner = ? AND id = ?`, id),
    );
    return row ? cipher.decryptBytes(toBytes(row.content)) : null;
  };

  /** One transaction each, so that deleting needs next to no room. */
  async function removeAll(ids) {
    for (const id of ids) {
      await asOwner(async ({ run, withoutBlanking }) => {
        await withoutBlanking(() => run('DELETE FROM images WHERE owner = ? AND id = ?', id));
        await run(MARK_UNSENT, id);
      });
    }
    await shrink();
  }

  return {
    loadIndex: () => asOwner(readImageIndex),
    bytes: readColumn('bytes'),
    thumbnail: readColumn('thumbnail'),
    save: ({ id, sentEpoch, thumbnail, bytes }) =>
      asOwner(async ({ run }) => {
        await run(
          'INSERT OR REPLACE INTO images (owner, id, thumbnail, bytes) VALUES (?, ?, ?, ?)',
          id,
          await cipher.encryptBytes(thumbnail),
          await cipher.encryptBytes(bytes),
        );
        await (sentEpoch === null ? run(MARK_UNSENT, id) : run(MARK_SENT, id, sentEpoch));
      }),
    markSent: (id, epoch) => asOwner(({ run }) => run(MARK_SENT, id, epoch)),
    remove: (id) => removeAll([id]),
    removeAll,
  };
}
