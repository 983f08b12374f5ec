import sharp from 'sharp';
import { paymentWatches } from '../../db/paymentWatches.js';
import { ApiError, unlessAccountIsGone } from '../../errors.js';
import { provenContentType } from '../imageCheck.js';
import { changesAfter, isComplete, KIND, savePayment } from './states.js';

const MINUTE_MS = 60_000;
const WATCH_FOR_MS = 30 * 24 * 60 * MINUTE_MS;
const LONGEST_PAUSE_MS = 6 * 60 * MINUTE_MS;
const ASKED_AT_ONCE = 10;
// The app's own pages are stored at this size, and as JPEG.
const RECEIPT_SIZE = { width: 2000, height: 2000, fit: 'inside', withoutEnlargement: true };

/** Learns from the gateway how payments ended. Nothing else makes a payment paid. */
export function createSettling({ db, provider, serverRecords, images, log, now }) {
  const watches = paymentWatches(db);

  const logging = (message) => (error) => {
    log.error({ err: error }, message);
    return null;
  };

  /** The image takes the payment's id, so that servers asking at once store one receipt. */
  async function keepReceipt(userId, id, bytes) {
    await provenContentType(bytes);
    const jpeg = await sharp(bytes).resize(RECEIPT_SIZE).flatten({ background: 'white' }).jpeg().toBuffer();
    await images.put(userId, id, jpeg).catch((error) => {
      if (error.code !== 'imageExists') throw error;
    });
    return id;
  }

  async function ask(question, userId, payment) {
    const { receipt, ...answer } = await provider[question](payment);
    // A receipt that cannot be kept must not hide that the money was paid. It is asked for again.
    const receiptImageId = receipt
      ? await keepReceipt(userId, payment.id, receipt).catch(logging('A receipt was not stored'))
      : null;
    return { ...answer, receiptImageId };
  }

  /** Puts a `question`, status or cancel, to the gateway. Gives the payment as it then stands. */
  async function settle(userId, id, question) {
    const asked = await serverRecords.read(userId).get(KIND, id);
    if (!asked) throw new ApiError(404, 'notFound');
    const canAsk = provider && asked.providerRef && !isComplete(asked);
    const answer = canAsk
      ? await ask(question, userId, asked).catch(logging('Payment gateway failed'))
      : null;
    return serverRecords.change(userId, async (records) => {
      const payment = await records.get(KIND, id);
      const changes = changesAfter(payment, answer, now());
      return changes ? savePayment(records, { ...payment, ...changes }) : payment;
    });
  }

  async function followUpOne({ userId, id }) {
    // Postponed first, so that a payment which always fails here cannot hold up the rest.
    await watches.postpone(id, now() + MINUTE_MS);
    const payment = await settle(userId, id, 'status');
    const age = now() - Date.parse(payment.createdAt);
    if (isComplete(payment) || age >= WATCH_FOR_MS) return watches.remove(id);
    return watches.postpone(id, now() + Math.min(Math.max(age / 10, MINUTE_MS / 2), LONGEST_PAUSE_MS));
  }

  /** Asks about each unsettled payment ever less often, so that a late "paid" needs no phone. */
  async function followUp() {
    const startedAt = now();
    let due;
    do {
      due = await watches.due(startedAt, ASKED_AT_ONCE);
      await Promise.all(due.map((watch) => followUpOne(watch).catch(unlessAccountIsGone)));
    } while (due.length === ASKED_AT_ONCE);
  }

  return { settle, followUp };
}
