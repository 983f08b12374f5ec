import { paperSummary } from '../documents/index.js';
import { html } from '../html.js';
import { fittedSize } from '../pages/geometry.js';
import { pagesOf } from '../pages/index.js';
import { COPY_WORDS } from '../russian/copies.js';
import { russianName, russianRows } from '../russian/index.js';

// In hundredths of the text's width. A4 is 148 high in these, and the rest is for the caption.
const ROOM_FOR_A_PAGE = { width: 100, height: 130 };

const css = `
  section + section { break-before: page; }
  h1 { margin: 0 0 4mm; font-size: 18pt; }
  table { width: 100%; border-collapse: collapse; font-size: 11pt; }
  th, td { padding: 1.2mm 0; border-bottom: 0.2mm solid #bbb; text-align: left; vertical-align: top; }
  th { width: 40%; padding-right: 4mm; font-weight: 400; }
  td, .expired { font-weight: 700; }
  figure { margin: 6mm 0 0; break-inside: avoid; text-align: center; }
  img { display: block; margin: 0 auto 2mm; }`;

function pageFigure(page, caption, uri) {
  if (!uri) return html`<figure>${caption}: ${COPY_WORDS.notLoaded.toLowerCase()}</figure>`;
  return html`<figure>
    <img src="${uri}" alt="" style="width: ${fittedSize(page, ROOM_FOR_A_PAGE).width}%" />
    <figcaption>${caption}</figcaption>
  </figure>`;
}

function documentSection(document, { pages, uris, situation }) {
  const name = russianName(document);
  const { status, expiryDate } = paperSummary(document, situation);
  const row = ({ label, value }) =>
    html`<tr>
      <th>${label}</th>
      <td>${value}</td>
    </tr>`;
  const figure = (page, index) =>
    pageFigure(page, `${name}. ${COPY_WORDS.page(index + 1)}`, uris.get(page.imageId));
  return html`<section>
    <h1>${name}</h1>
    ${status === 'expired' ? html`<p class="expired">${COPY_WORDS.expired}. ${COPY_WORDS.lastDay(expiryDate)}</p>` : ''}
    <table>
      ${russianRows(document, situation).map(row)}
    </table>
    <p>${COPY_WORDS.copies}</p>
    ${pagesOf(pages, document.id).map(figure)}
  </section>`;
}

/** Documents in Russian, each from a new sheet. `uris` maps the pages' image ids to data URIs. */
export function documentsPrintout({ documents, ...content }) {
  return {
    title: documents.length === 1 ? russianName(documents[0]) : COPY_WORDS.title,
    body: html`${documents.map((document) => documentSection(document, content))}`,
    css,
  };
}
