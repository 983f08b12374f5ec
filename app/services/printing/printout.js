import { html, raw } from '../../../domain/html.js';

const A4 = { widthMm: 210, heightMm: 297, marginMm: 15 };

/** `{widthMm, heightMm, marginMm}` for 'A4', or for a size of one's own, which has no margin by default. */
export const paperOf = (size = 'A4') => (size === 'A4' ? A4 : { marginMm: 0, ...size });

const fontFace = ({ family, weight, url }) =>
  `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;

/** The whole HTML document that a phone or a browser prints. It runs no script and loads nothing foreign. */
export function printoutHtml({ title, body, css = '', lang = 'ru' }, { paper, fonts }) {
  const style = `
    ${fonts.map(fontFace).join('')}
    @page { size: ${paper.widthMm}mm ${paper.heightMm}mm; margin: ${paper.marginMm}mm; }
    * { box-sizing: border-box; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: #000; font: 10pt/1.4 Printout, sans-serif; overflow-wrap: anywhere; }
    ${css}`;
  return String(
    html`<!doctype html>
      <html lang="${lang}">
        <head>
          <meta charset="utf-8" />
          <meta
            http-equiv="Content-Security-Policy"
            content="default-src 'none'; img-src data:; font-src 'self' data:; style-src 'unsafe-inline'"
          />
          <title>${title}</title>
          <style>
            ${raw(style)}
          </style>
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
