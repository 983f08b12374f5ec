import { string } from 'yup';
import { isDay } from './index.js';

const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

// Yup's own `datetime` judges the shape alone, and lets a thirteenth month through.
const isInstant = (text) => isDay(INSTANT_PATTERN.exec(text)?.[1]) && !Number.isNaN(Date.parse(text));

/** Empty text passes both, as a field left blank does. Add `required` where it must not. */
export const daySchema = string().test('day', 'invalidDate', (value) => !value || isDay(value));
export const instantSchema = string().test('instant', 'invalid', (value) => !value || isInstant(value));
