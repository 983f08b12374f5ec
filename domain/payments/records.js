import { array, boolean, number, object, string } from 'yup';
import { daySchema } from '../calendar/schemas.js';
import { IMAGE_ID } from '../pages/index.js';
import { MAX_PATENT_MONTHS } from '../patent/index.js';

const day = daySchema.required('required');

const image = string().matches(IMAGE_ID);
const text = string().max(300);
const kopecks = number().integer().positive();

// The first page, any further ones, the whole photo or the PDF that they came from, and what was read.
const receipt = {
  receiptImageId: image.nullable(),
  imageIds: array(image),
  receiptPhotoImageId: image,
  receiptPdfImageId: image,
  receiptFileKey: text,
  amountMinor: kopecks,
  operationId: text,
  paidTime: text,
  oktmo: text,
};
export const RECEIPT_KEYS = Object.keys(receipt);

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
  ...receipt,
});

export const SLIP_ID = 'slip';
// As GOST R 56042-2014 names them.
export const PAYEE_KEYS = ['Name', 'PayeeINN', 'KPP', 'BankName', 'BIC', 'CorrespAcc', 'PersonalAcc'];

/** The last slip that the worker scanned and confirmed. */
const paymentSlip = object({
  oktmo: text,
  payerInn: text,
  amountMinor: kopecks,
  kbk: text,
  payee: object(Object.fromEntries(PAYEE_KEYS.map((key) => [key, text]))),
  imageId: image,
  scannedOn: day,
});
export const SLIP_KEYS = Object.keys(paymentSlip.fields);

export const OKTMO = /^(?!0+$)(\d{8}|\d{11})$/;
/** The floor is the Tax Code's base amount, so a figure in the wrong unit is refused. */
export const MONTHLY_KOPECKS = { min: 120_000, max: 100_000_000 };

/** What the worker has told for the slips of one region, whose code is the id. */
const slipDetails = object({
  oktmo: string().matches(OKTMO),
  ownRate: object({
    year: number().required().integer(),
    monthlyKopecks: kopecks.required().min(MONTHLY_KOPECKS.min).max(MONTHLY_KOPECKS.max),
  }).default(undefined),
  // See `noteOfSlip`.
  lastSlip: object({
    patentDocumentId: manualPayment.fields.patentDocumentId,
    monthsPaid: manualPayment.fields.months,
    months: manualPayment.fields.months,
    amountMinor: kopecks.required(),
    madeOn: day,
  })
    .nullable()
    .default(undefined),
});

export const recordSchemas = { manualPayment, paymentSlip, slipDetails };
