import sharp from 'sharp';

/** A PDF of these objects, numbered from 3, of which `pages` are the pages. Strings hold a byte a character. */
function pdfOf(objects, pages, trailer = '') {
  const kids = pages.map((number) => `${number} 0 R`).join(' ');
  const all = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${kids}]>>`,
    ...objects,
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${all.length + 1}\n0000000000 65535 f \n`;
  all.forEach((object, at) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${at + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${table}trailer\n<</Size ${all.length + 1}/Root 1 0 R${trailer}>>\nstartxref\n${body.length}\n%%EOF`,
    'latin1',
  );
}

const stream = (entries, content) => `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;

/** It names a password that is not the empty one. */
export const LOCKED_PDF = pdfOf(
  [
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>',
    `<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>`,
  ],
  [3],
  '/Encrypt 4 0 R/ID[<01><01>]',
);

/** What a scanner writes: a JPEG on each page, and no text. */
export async function pdfOfPictures(jpegs) {
  const objects = [];
  for (const jpeg of jpegs) {
    const { width, height } = await sharp(jpeg).metadata();
    const page = objects.length + 3;
    objects.push(
      `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Contents ${page + 1} 0 R/Resources<</XObject<</Scan ${page + 2} 0 R>>>>>>`,
      stream('', `${width} 0 0 ${height} 0 0 cm /Scan Do`),
      stream(
        `/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
        jpeg.toString('latin1'),
      ),
    );
  }
  return pdfOf(
    objects,
    jpegs.map((_, at) => 3 + 3 * at),
  );
}
