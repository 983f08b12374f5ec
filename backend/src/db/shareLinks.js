import { createHash } from 'node:crypto';
import { seal, unseal } from './sealing.js';

const hashOf = (token) => createHash('sha256').update(token).digest('hex');
const placeOf = ({ userId, id }) => `share ${userId} ${id}`;

/** The way from a live link to its share. Only a token's hash is here, and the copies are encrypted. */
export function shareLinks(db, key) {
  return {
    insert({ token, copies, ...link }) {
      const sealedCopies = seal(key, Buffer.from(JSON.stringify(copies)), placeOf(link)).toString('base64');
      return db
        .insertInto('shares')
        .values({ ...link, tokenHash: hashOf(token), sealedCopies })
        .execute();
    },

    async ownerOf(token) {
      const link = await db
        .selectFrom('shares')
        .select('userId')
        .where('tokenHash', '=', hashOf(token))
        .executeTakeFirst();
      return link?.userId;
    },

    async findLive(token, instant) {
      const link = await db
        .selectFrom('shares')
        .selectAll()
        .where('tokenHash', '=', hashOf(token))
        .where('expiresAt', '>', instant)
        .executeTakeFirst();
      if (!link) return null;
      const copies = JSON.parse(unseal(key, Buffer.from(link.sealedCopies, 'base64'), placeOf(link)));
      return { userId: link.userId, id: link.id, tokenHash: link.tokenHash, copies };
    },

    all: () => db.selectFrom('shares').select(['userId', 'id']).execute(),
    remove: (userId, id) =>
      db.deleteFrom('shares').where('userId', '=', userId).where('id', '=', id).execute(),
    removeExpired: (instant) => db.deleteFrom('shares').where('expiresAt', '<=', instant).execute(),
  };
}
