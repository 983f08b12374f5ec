import { randomUUID } from 'node:crypto';
import { dayAt } from '../../../../domain/calendar/index.js';
import { newestFirst, PENDING_MS } from '../../../../domain/payments/index.js';
import { haveSameTerms, paymentOffer } from '../../../../domain/payments/offer.js';
import { paymentWatches } from '../../db/paymentWatches.js';
import { ApiError, tooManyAttempts } from '../../errors.js';
import { situationOf } from '../situation.js';
import { createSettling } from './settling.js';
import { isOpen, KIND, savePayment } from './states.js';

// Longer than any call to the gateway: after it, the server that was opening a payment has crashed.
const OPENING_MS = 20_000;
// An order that is nearly over is replaced, or its page would close while the worker types.
const REUSE_FOR_MS = 60 * 60 * 1000;
const MAX_PAYMENTS_A_DAY = 20;

export function createPayments(parts) {
  const { config, provider, serverRecords, reference, pacing, log, now } = parts;
  const { settle, followUp } = createSettling(parts);
  const instant = (offsetMs = 0) => new Date(now() + offsetMs).toISOString();

  function requireProvider() {
    if (!provider) throw new ApiError(409, 'notConfigured');
  }

  async function offerFrom(records, tables, utcOffsetMinutes) {
    const situation = await situationOf(records, tables, dayAt(now(), utcOffsetMinutes));
    const { obstacle, ...offered } = paymentOffer(situation, { allowOldRate: config.demo });
    if (obstacle) throw new ApiError(409, obstacle);
    return offered;
  }

  async function offer(userId, utcOffsetMinutes) {
    requireProvider();
    return offerFrom(serverRecords.read(userId), await reference.tables(), utcOffsetMinutes);
  }

  async function termsFor(request, records, tables) {
    const { months, utcOffsetMinutes } = request;
    const { choices, rate, ...patent } = await offerFrom(records, tables, utcOffsetMinutes);
    const terms = {
      ...patent,
      ...choices[months - 1],
      rateYear: rate.year,
      currency: 'RUB',
      utcOffsetMinutes,
    };
    if (!haveSameTerms(terms, request)) throw new ApiError(409, 'offerChanged');
    return terms;
  }

  /** Under the account's lock, and before the gateway hears of it: at most one payment is ever open. */
  function reserve(userId, request, tables) {
    return serverRecords.change(userId, async (records, transaction) => {
      const payments = await records.list(KIND);
      const open = payments.find(isOpen);
      if (open?.state === 'pending' || open?.openingUntil > instant())
        throw new ApiError(409, 'paymentPending');
      const terms = await termsFor(request, records, tables);
      const openingUntil = instant(OPENING_MS);

      // Its page was never handed out. The same id again gives the gateway's same order, if it made one.
      if (open && haveSameTerms(open, terms) && open.createdAt > instant(-REUSE_FOR_MS)) {
        return savePayment(records, { ...open, ...terms, openingUntil });
      }
      const ends = payments.map(({ expiresAt }) => Date.parse(expiresAt)).filter((end) => end > now());
      if (ends.length >= MAX_PAYMENTS_A_DAY) throw tooManyAttempts(Math.min(...ends) - now());
      if (open) await savePayment(records, { ...open, state: 'cancelled' });
      const id = randomUUID();
      await paymentWatches(transaction).add(userId, id, now() + OPENING_MS);
      const times = { createdAt: instant(), expiresAt: instant(PENDING_MS), openingUntil };
      return savePayment(records, { id, ...terms, ...times, state: 'created' });
    });
  }

  /** A payment that ran out unanswered may have been paid since, which changes what is left to pay. */
  async function settleOverdue(userId) {
    const payments = newestFirst(await serverRecords.read(userId).list(KIND));
    const overdue = payments.find((its) => its.unanswered || (isOpen(its) && its.expiresAt <= instant()));
    if (overdue) await settle(userId, overdue.id, 'status');
  }

  async function confirm(userId, request) {
    requireProvider();
    await settleOverdue(userId);
    const tables = await reference.tables();
    const reserved = await pacing.run(`facts ${userId}`, () => reserve(userId, request, tables));
    const page = await provider.open(reserved).catch((error) => {
      log.error({ err: error }, 'Payment gateway failed');
    });
    const payment = await serverRecords.change(userId, async (records) => {
      const stored = await records.get(KIND, reserved.id);
      if (stored.state !== 'created') return stored;
      return savePayment(records, {
        ...stored,
        openingUntil: null,
        ...(page && { ...page, state: 'pending' }),
      });
    });
    if (payment.state !== 'pending') throw new ApiError(502, 'paymentNotOpened');
    return payment;
  }

  async function cancel(userId, id) {
    const payment = await settle(userId, id, 'cancel');
    if (payment.state === 'pending') throw new ApiError(409, 'paymentNotCancelled');
    return payment;
  }

  return { offer, confirm, cancel, status: (userId, id) => settle(userId, id, 'status'), followUp };
}
