// The app's own store, export and import, on a phone whose server is a list of records.
import { randomBytes, randomUUID } from 'node:crypto';
import { exportVault } from '../../app/services/backup/exportVault.js';
import { openExport } from '../../app/services/backup/importVault.js';
import { factsFromRecords } from '../../domain/facts.js';
import { defaultReference } from '../../domain/reference/index.js';
import { deriveSituation } from '../../domain/situation/index.js';
import { nextStamp } from '../../domain/sync/stamps.js';
import { createDevice } from '../sync/device.js';

const JPEG_START = Buffer.from([0xff, 0xd8]);
let clock = Date.UTC(2027, 0, 6);

async function renderPicture(bytes) {
  if (!JPEG_START.equals(bytes.subarray(0, 2))) throw new Error('Undecodable');
  return { bytes: JPEG_START };
}

export const fileOf = (bytes) => ({
  size: bytes.length,
  read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
});

export async function openPhone(user = { id: randomUUID(), login: 'worker' }) {
  const changes = [];
  const backend = {
    post: async () => ({ changes, rejected: [], cursor: 1, epoch: 'first', serverTime: clock, more: false }),
  };
  const now = () => (clock += 1000);
  const account = await createDevice({ backend, grant: { user }, deviceId: 'phone', now, renderPicture });
  const { records, images } = account;
  const situation = () => deriveSituation(factsFromRecords(records.list, defaultReference, '2027-01-06'));
  const open = (zip) => openExport(fileOf(zip), { account, userId: user.id });

  async function addImage(byteCount = 2000) {
    const imageId = randomUUID();
    await images.addAsIs(imageId, Buffer.concat([JPEG_START, randomBytes(byteCount)]));
    return imageId;
  }

  async function exportTo(write) {
    return exportVault({ account, user, situation: situation(), reminderDays: [7], write, onProgress() {} });
  }

  return {
    user,
    records,
    images,
    situation,
    open,
    addImage,
    exportTo,
    async addPage(documentId, byteCount) {
      const [id, order] = [randomUUID(), records.list('page').length];
      await records.save('page', id, {
        documentId,
        order,
        width: 3,
        height: 4,
        imageId: await addImage(byteCount),
      });
      return records.get('page', id);
    },
    async receiveFromServer(kind, id, body) {
      changes.push({ kind, id, body, stamp: nextStamp({ now: now(), after: null, deviceId: 'server' }) });
      await account.syncOver();
    },
    async exportZip() {
      const chunks = [];
      await exportTo((chunk) => chunks.push(chunk));
      return Buffer.concat(chunks);
    },
    importZip: async (zip, bringBack) => (await open(zip)).run({ bringBack, onProgress() {} }),
    /** Every record with its stamp, and the bytes of every page. */
    async contents() {
      const rows = records.rows().map(({ kind, id, body, stamp }) => [`${kind}/${id}`, { body, stamp }]);
      const pages = records.list('page').map(async ({ imageId }) => [imageId, await images.bytes(imageId)]);
      return Object.fromEntries([...rows, ...(await Promise.all(pages))]);
    },
  };
}
