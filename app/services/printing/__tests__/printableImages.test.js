import { html } from '../../../../domain/html.js';
import { sharedPdfs } from '../../../testing/printingMock';
import { printableImages } from '../printableImages';
import { print } from '../printer';

// A photo of a detailed page: a quarter of a byte a pixel at quality 0.85.
jest.mock('../../images/renderPicture', () => ({
  renderPicture: async (_, { maxSide, quality }) => ({
    bytes: new Uint8Array(maxSide ** 2 * quality * 0.22),
  }),
}));

const PAGE = `data:image/jpeg;base64,${'A'.repeat(1_000_000)}`;
const images = { dataUri: async (id) => (id === 'missing' ? null : PAGE) };
const printoutOf = (uris) => ({
  title: 'Pages',
  body: html`${uris.map((uri) => html`<img src="${uri}" />`)}`,
});

test('a few pages are printed as they are stored', async () => {
  const uris = await printableImages(images, ['first', 'missing']);
  expect([uris.get('first') === PAGE, uris.get('missing')]).toEqual([true, null]);
});

test("many pages are shrunk to what Android's printer takes, which would hang on more", async () => {
  const ids = Array.from({ length: 20 }, (_, index) => `page-${index}`);
  await expect(print(printoutOf(ids.map(() => PAGE)))).rejects.toThrow('too long');
  await print(printoutOf([...(await printableImages(images, ids)).values()]));
  expect(sharedPdfs).toHaveLength(1);
});
