// The one template tag for pages and PDFs. It escapes every value that is not itself its result, or `raw`.
export { html, raw } from 'hono/html';
