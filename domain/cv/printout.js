import { html } from '../html.js';

const CSS = `
  body { font-size: 12pt; }
  header p { margin: 0; color: #444; }
  h1 { margin: 0 0 6mm; font-size: 22pt; line-height: 1.35; }
  h2 { margin: 6mm 0 2mm; border-bottom: 0.5pt solid #777; font-size: 13pt; page-break-after: avoid; }
  section p { margin: 0 0 3mm; page-break-inside: avoid; }
  section b { display: block; }`;

const section = ({ heading, entries }) =>
  html`<section>
    <h2>${heading}</h2>
    ${entries.map(({ lead, text }) => html`<p><b>${lead}</b>${text}</p>`)}
  </section>`;

/** What the printer takes, for the result of `buildCv`. */
export function cvPrintout({ lang, title, name, sections }) {
  const body = html`<header>
      <p>${title}</p>
      <h1>${name}</h1>
    </header>
    ${sections.map(section)}`;
  return { title: `${title} ${name}`, lang, body, css: CSS, size: 'A4' };
}
