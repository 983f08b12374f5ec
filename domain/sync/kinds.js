import { recordSchemas as accountSchemas } from '../accounts/records.js';
import { recordSchemas as cvSchemas } from '../cv/records.js';
import { recordSchemas as documentSchemas } from '../documents/records.js';
import { recordSchemas as eventSchemas } from '../events/records.js';
import { recordSchemas as examSchemas } from '../exam/records.js';
import { recordSchemas as formSchemas } from '../forms/records.js';
import { recordSchemas as pageSchemas } from '../pages/records.js';
import { recordSchemas as pathSchemas } from '../path/records.js';
import { recordSchemas as paymentSchemas } from '../payments/records.js';
import { recordSchemas as photoSchemas } from '../photo/records.js';
import { recordSchemas as staySchemas } from '../stay/records.js';
import { recordSchemas as lostVersionSchemas } from './lostVersions.js';

/** The body schema of every kind that a device may write. Other kinds are written by the server alone. */
export const recordSchemas = {
  ...accountSchemas,
  ...cvSchemas,
  ...documentSchemas,
  ...eventSchemas,
  ...examSchemas,
  ...formSchemas,
  ...lostVersionSchemas,
  ...pageSchemas,
  ...pathSchemas,
  ...paymentSchemas,
  ...photoSchemas,
  ...staySchemas,
};
