import qrcode from 'qrcode';
import { html, raw } from '../html.js';
import { moneyText } from '../intake/money.js';
import { COPY_WORDS } from '../russian/copies.js';
import { russianDay } from '../russian/index.js';
import { slipCode } from './slip.js';

const CAPTIONS_RU = {
  Sum: 'Сумма, ₽',
  Name: 'Получатель',
  PayeeINN: 'ИНН получателя',
  KPP: 'КПП получателя',
  PersonalAcc: 'Счёт получателя',
  BankName: 'Банк получателя',
  BIC: 'БИК',
  CorrespAcc: 'Корреспондентский счёт',
  CBC: 'КБК',
  OKTMO: 'ОКТМО',
  Purpose: 'Назначение платежа',
  payerName: 'Плательщик',
  PayerINN: 'ИНН плательщика',
  DrawerStatus: 'Статус плательщика',
};

const css = `
  h1 { margin: 0 0 2mm; font-size: 16pt; }
  p { margin: 2mm 0; font-size: 11pt; }
  svg { display: block; width: 75mm; height: 75mm; margin: auto; }
  table { width: 100%; border-collapse: collapse; font-size: 11pt; }
  th, td { padding: 1.2mm 2mm; border: 0.2mm solid #000; text-align: left; vertical-align: top; }
  th { width: 35%; font-weight: 400; }
  td { font-weight: 700; }
  img { display: block; max-width: 100%; max-height: 240mm; margin: 4mm auto 0; break-inside: avoid; }`;

/** A Slip's details as `{name, labelRu, text}`, written as a bank's form takes them. */
export function slipRows({ details, amountMinor }) {
  const payerName = [details.LastName, details.FirstName, details.MiddleName].filter(Boolean).join(' ');
  const texts = { ...details, Sum: moneyText(amountMinor), payerName };
  return Object.entries(CAPTIONS_RU).map(([name, labelRu]) => ({ name, labelRu, text: texts[name] }));
}

/** A Slip in Russian, for a cashier or for whoever pays. */
export async function slipPrintout(slip) {
  const title = 'Извещение на оплату патента';
  const row = ({ labelRu, text }) =>
    html`<tr>
      <th>${labelRu}</th>
      <td>${text}</td>
    </tr>`;
  const body = html`<h1>${title}</h1>
    <p>
      Патент ${slip.patentNumber}, за ${slip.months} мес.
      <b>Не платите по нему после ${russianDay(slip.lastDay)}.</b>
    </p>
    ${raw(await qrcode.toString(slipCode(slip), { type: 'svg' }))}
    <table>
      ${slipRows(slip).map(row)}
    </table>
    ${slip.rate.isOwn ? html`<p>Сумму за месяц указал плательщик.</p>` : ''}
    <p>
      Перед оплатой сверьте получателя, КБК, ИНН плательщика и сумму. Это не единый налоговый платёж (ЕНП).
    </p>
    <p>Извещение не подтверждает оплату. Сохраните чек банка.</p>
    <p>Составлено в частном приложении. Реквизиты на ${russianDay(slip.checkedOn)}.</p>`;
  return { title, body, css };
}

/** A payment's receipt, from the data URIs of its pages. */
export function receiptPrintout({ paidOn }, uris) {
  const heading = COPY_WORDS.patentReceipt(paidOn);
  const body = html`<h1>${heading}</h1>
    ${uris.map((uri) => html`<img src="${uri}" alt="" />`)}`;
  return { title: heading, body, css };
}
