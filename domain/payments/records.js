import { boolean, number, object, string } from 'yup';
import { daySchema } from '../calendar/schemas.js';
import { IMAGE_ID } from '../pages/index.js';
import { MAX_PATENT_MONTHS } from '../patent/index.js';

const day = daySchema.required('required');

/** A payment that the worker made elsewhere. With `amongTypedMonths` it only keeps a receipt. */
const manualPayment = object({
  patentDocumentId: string().required().max(160),
  patentNumber: string().defined().max(700),
  patentIssueDate: day,
  paidOn: day,
  months: number().required('required').integer().min(1).max(MAX_PATENT_MONTHS),
  amongTypedMonths: boolean().required('required'),
  // It is known not to be the payment that was made in the app on the same day.
  besidesAppPayment: boolean(),
  receiptImageId: string().nullable().matches(IMAGE_ID),
});

export const recordSchemas = { manualPayment };
