import { number, object, string } from 'yup';
import { createGateway, ProviderError } from './gateway.js';
import { isSafeAddress } from './settings.js';

// Room for a receipt image in base64.
const MAX_REPLY_BYTES = 4 * 1024 * 1024;

const openedSchema = object({
  id: string().required(),
  providerRef: string().required().max(200),
  paymentUrl: string().required().max(2000).test('address', 'unsafe', isSafeAddress),
}).required();

const whenPaid = (schema) => schema.nullable().when('state', { is: 'paid', then: (its) => its.required() });

const statusSchema = object({
  id: string().required(),
  state: string().required().oneOf(['pending', 'paid', 'failed', 'cancelled']),
  amountMinor: whenPaid(number().integer()),
  paidAt: whenPaid(string().datetime({ allowOffset: true })),
  receipt: string().nullable(),
}).required();

function about(payment, reply) {
  if (reply.id !== payment.id) throw new ProviderError('strangeReply', 'about another payment');
  return reply;
}

function statusOf(payment, reply) {
  const { state, amountMinor, paidAt, receipt } = about(payment, reply);
  if (state !== 'paid') return { state };
  if (amountMinor !== payment.amountMinor) throw new ProviderError('strangeReply', 'another amount was paid');
  if (Number.isNaN(Date.parse(paidAt))) throw new ProviderError('strangeReply', 'paidAt is invalid');
  return {
    state,
    paidAt: new Date(paidAt).toISOString(),
    receipt: receipt && Buffer.from(receipt, 'base64'),
  };
}

/** The operator's payment gateway. docs/server/providers.md has the contract. */
export function createPaymentGateway(settings) {
  const gateway = createGateway({ ...settings, maxBytes: MAX_REPLY_BYTES });

  async function open(payment) {
    const { id, amountMinor, currency, patentNumber, region, months, expiresAt } = payment;
    const order = { id, amountMinor, currency, patentNumber, region, months, expiresAt };
    const { providerRef, paymentUrl } = about(payment, await gateway.post('/payments', order, openedSchema));
    return { providerRef, paymentUrl };
  }

  return {
    open,
    status: async (payment) => statusOf(payment, await gateway.get(`/payments/${payment.id}`, statusSchema)),
    cancel: async (payment) =>
      statusOf(payment, await gateway.post(`/payments/${payment.id}/cancel`, {}, statusSchema)),
  };
}
