import { html, raw } from '../../../domain/html.js';
import { COPY_WORDS } from '../../../domain/russian/copies.js';

const STYLE = `
  body { margin: 0; background: #f5f5f5; color: #1a1a1a; font: 1rem/1.45 'Noto Sans', system-ui, sans-serif; }
  main { max-width: 760px; margin: auto; padding: 16px; overflow-wrap: anywhere; }
  h1 { font-size: 1.5rem; margin: 8px 0; }
  h2 { font-size: 1.25rem; margin: 0 0 8px; break-after: avoid; }
  section, .notice { margin: 16px 0; padding: 16px; border-radius: 16px; background: #fff; }
  .notice { background: #fff7e6; }
  .expired { color: #c62828; font-weight: 600; }
  dl { margin: 0; }
  dl div { display: flex; flex-wrap: wrap; gap: 0 16px; padding: 8px 0; border-top: 1px solid #ededed; break-inside: avoid; }
  dt { flex: 0 1 220px; color: #555; }
  dd { flex: 1 1 240px; margin: 0; font-weight: 600; }
  figure { margin: 16px 0 0; break-inside: avoid; }
  figcaption { color: #555; font-size: 0.875em; }
  figure a { display: block; }
  img { display: block; max-width: 100%; height: auto; }
  .on-paper { display: none; }
  @media print {
    body { background: none; font-size: 10pt; }
    section, .notice { padding: 0; background: none; }
    section + section { break-before: page; }
    dl div { padding: 2px 0; }
    img { width: auto; max-width: 150mm; max-height: 190mm; }
    section + section .on-paper { display: block; margin: 0 0 8px; }
  }
`;

const frame = ({ title, head, content }) =>
  html`<!doctype html>
    <html lang="ru">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow, noarchive, noimageindex" />
        <meta name="referrer" content="no-referrer" />
        <title>${title}</title>
        ${head}
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

const TITLE = 'Копии документов';
const DESCRIPTION = 'Откройте ссылку, чтобы посмотреть документы.';
const UNVERIFIED =
  'Эти копии и сведения добавил сам работник. Их никто не проверял, и они не заменяют оригиналы.';

// Without these, a messenger builds its preview from the page's own text and first image.
const neutralPreview = (origin) => html`
  <meta name="description" content="${DESCRIPTION}" />
  <meta property="og:title" content="${TITLE}" />
  <meta property="og:description" content="${DESCRIPTION}" />
  <meta property="og:image" content="${origin}/s/preview.png" />
`;

const moscowMinute = (time) =>
  new Date(time).toLocaleString('ru-RU', {
    timeZone: 'Europe/Moscow',
    dateStyle: 'short',
    timeStyle: 'short',
  });

// The worker may have paid or renewed since, which a copy fixed at its making can't know.
function expiryNote({ isExpired, isCutShort, lastDay }, today) {
  const note = (text) => html`<p class="expired">${text}</p>`;
  if (isExpired) return note(COPY_WORDS.expired);
  if (isCutShort) return note('После создания ссылки срок этого документа стал короче. Попросите новую.');
  if (!lastDay || lastDay >= today) return null;
  return note('Указанный срок истёк после создания ссылки. Попросите у работника новую.');
}

const field = ({ label, value }) =>
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

const picture = (address, label, { width, height }) =>
  html`<figure>
    <figcaption>${label}</figcaption>
    <a href="${address}"
      ><img src="${address}" alt="Копия: ${label}" ${width && html`width="${width}" height="${height}"`}
    /></a>
  </figure>`;

const paper = ({ name, rows, pages, ...term }, token, today) => html`
  <section>
    <h2>${name}</h2>
    <p class="on-paper">${UNVERIFIED}</p>
    ${expiryNote(term, today)}
    <dl>${rows.map(field)}</dl>
    ${pages.map((page, index) => picture(`/s/${token}/${page.imageId}`, `${name}, страница ${index + 1}`, page))}
  </section>
`;

export const sharePage = ({ token, createdAt, expiresAt, copies, today }, origin) =>
  frame({
    title: TITLE,
    head: neutralPreview(origin),
    content: html`
      <p>
        Данные на ${moscowMinute(createdAt)}. <strong>Ссылка действует до ${moscowMinute(expiresAt)}</strong>,
        время московское.
      </p>
      <p class="notice">${UNVERIFIED}</p>
      ${copies.map((copy) => paper(copy, token, today))}
    `,
  });

export const unavailablePage = () =>
  frame({
    title: 'Больше недоступно',
    content: html`
      <p>Попросите у работника новую ссылку.</p>
      <p lang="en">No longer available. Ask the worker for a new link.</p>
    `,
  });

export const tryLaterPage = () =>
  frame({
    title: 'Временно недоступно',
    content: html`
      <p>Откройте эту же ссылку через несколько минут.</p>
      <p lang="en">Not available just now. Open the same link in a few minutes.</p>
    `,
  });
