import { html } from '../html.js';
import { photoOnPaper } from '../photo/sheet.js';

const NOT_OFFICIAL = 'Черновик с заполненными сведениями. Не является официальным бланком.';

// The photo is sized by the 180 mm between the margins, since engines differ in how they print CSS millimetres.
// Tables stop just short of the margin, which would clip their right border.
const CSS = `
  header { display: flex; align-items: flex-start; justify-content: space-between; }
  header div { flex: 1; }
  header svg { flex: none; width: ${(30 / 180) * 100}%; margin-left: 6mm; }
  h1 { margin: 0 0 2mm; font-size: 14pt; line-height: 1.3; }
  header p { margin: 0; font-size: 8.5pt; }
  table { width: 99.8%; margin-top: 2mm; border-collapse: collapse; table-layout: fixed; }
  table, footer { page-break-inside: avoid; }
  caption { padding-bottom: 0.5mm; font-size: 9.5pt; font-weight: 700; text-align: left; }
  th, td { padding: 0.3mm 2mm; border: 0.5pt solid #777; font-size: 9.5pt; line-height: 1.3; vertical-align: top; }
  th { width: 38%; color: #333; font-weight: 400; text-align: left; }
  footer p { margin: 4mm 0 0; }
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

const PLACE_FOR_PHOTO = html`<path
    d="M0.3 0.3h29.4v39.4h-29.4z"
    fill="none"
    stroke="#777"
    stroke-width="0.2"
  />
  <text x="15" y="21" font-size="3" text-anchor="middle">Фото 30 × 40 мм</text>`;

const photoBox = (uri) => html`<svg viewBox="0 0 30 40">${uri ? photoOnPaper(uri) : PLACE_FOR_PHOTO}</svg>`;

/** What the printer takes, for a filled form and the data URI of the worker's photo, if there is one. */
export function formPrintout(form, photoUri) {
  // The first table stands beside the photo. The last goes with the signature, which so is never alone on a page.
  const [first, ...rest] = form.sections.map(table);
  const last = rest.pop();
  const body = html`<header>
      <div>
        <h1>${form.titleRu}</h1>
        <p><b>${form.filedByRu}</b> ${NOT_OFFICIAL}</p>
        <p>${form.orderRu}</p>
        ${first}
      </div>
      ${form.hasPhoto && photoBox(photoUri)}
    </header>
    ${rest}
    <footer>
      ${last} ${form.consentRu && html`<p>${form.consentRu}</p>`}
      <div><span>${form.signerRu}</span><span>Дата</span></div>
    </footer>`;
  return { title: form.nameRu, body, css: CSS, size: 'A4' };
}
