import { html } from '../html.js';
import { drawBlank } from './blanks/drawing.js';

const NOT_OFFICIAL = 'Черновик с заполненными сведениями. Не является официальным бланком.';

// Tables stop just short of the margin, which would clip their right border.
const CSS = `
  h1 { margin: 0 0 2mm; font-size: 14pt; line-height: 1.3; }
  header p { margin: 0; font-size: 8.5pt; }
  table { width: 99.8%; margin-top: 2mm; border-collapse: collapse; table-layout: fixed; }
  table, footer { page-break-inside: avoid; }
  caption { padding-bottom: 0.5mm; font-size: 9.5pt; font-weight: 700; text-align: left; }
  th, td { padding: 0.3mm 2mm; border: 0.5pt solid #777; font-size: 9.5pt; line-height: 1.3; vertical-align: top; }
  th { width: 38%; color: #333; font-weight: 400; text-align: left; }
  footer div { display: flex; justify-content: space-between; margin-top: 10mm; font-size: 8.5pt; }
  footer span { width: 45%; border-top: 0.5pt solid #000; }`;

const table = ({ titleRu, rows }) =>
  html`<table>
    <caption>
      ${titleRu}
    </caption>
    ${rows.map(
      ({ labelRu, text }) =>
        html`<tr>
          <th>${labelRu}</th>
          <td>${text}</td>
        </tr>`,
    )}
  </table>`;

/** Tables of the rows, for a form whose official blank we do not have. */
function drawDraft(form) {
  // The last table goes with the signature, which so is never alone on a page.
  const tables = form.sections.map(table);
  const last = tables.pop();
  const body = html`<header>
      <h1>${form.titleRu}</h1>
      <p><b>${form.filedByRu}</b> ${NOT_OFFICIAL}</p>
      <p>${form.orderRu}</p>
    </header>
    ${tables}
    <footer>
      ${last}
      <div><span>${form.signerRu}</span><span>Дата</span></div>
    </footer>`;
  return { body, css: CSS, size: 'A4' };
}

/** What the printer takes, for a filled form and the data URI of the worker's photo, if there is one. */
export const formPrintout = (form, photoUri) => ({
  title: form.nameRu,
  ...(form.blank ? drawBlank(form.blank, form.letters, photoUri) : drawDraft(form)),
});
