import { readText } from '../typing.js';

const SUM = /^(\d{1,3}(?:[.,]\d{3}){1,2}|\d{1,9})(?:[.,-](\d{1,2}))?$/;

/** The kopecks in a sum as people write it (`10 000,50 ₽`, `10,000.50`, `8000-00 руб.`), or null. */
export function readMoney(text) {
  const [, roubles, kopecks = ''] =
    SUM.exec(readText(text).replace(/\s|(₽|р[а-я]*|rub[a-z]*)\.?/gi, '')) ?? [];
  return (roubles && Number(roubles.replace(/\D/g, '') + kopecks.padEnd(2, '0'))) || null;
}

/** Kopecks as text that `readMoney` reads back. */
export const moneyText = (kopecks) => (kopecks / 100).toFixed(2).replace('.00', '').replace('.', ',');
