// Turns what the app sent to the print dialog into a PDF, and reads it back with poppler-utils.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../../../scripts/lib/run.js';

const MM_PER_INCH = 25.4;
const FOLDER = join(ROOT, 'screenshots');

const poppler = (tool, ...args) => execFileSync(tool, args, { maxBuffer: 2 ** 28 });

/** Stands in for the print dialog of each frame that the page adds from now on. */
function awaitPrintDialog() {
  window.printed = null;
  const intercept = ({ target: frame }) => {
    if (frame.id !== 'printout') return;
    frame.contentWindow.print = () => {
      const fontStates = [...frame.contentDocument.fonts].map(({ status }) => status);
      window.printed = { source: frame.srcdoc, fontStates };
    };
  };
  document.addEventListener('load', intercept, { capture: true });
}

async function renderPdf(page, source) {
  const sheet = await page.context().browser().newPage();
  const address = new URL('/printout', page.url()).href;
  await sheet.route(address, (route) => route.fulfill({ contentType: 'text/html', body: source }));
  await sheet.goto(address);
  await sheet.evaluate(() => document.fonts.ready);
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();
  return pdf;
}

/**
 * Runs `startPrinting` and describes the PDF, which is kept as screenshots/<name>.pdf. `fontStates` are the
 * frame's own at the moment of printing, and `pixels(pageNumber, dpi)` gives a page in grey.
 */
export async function printedPdf(page, name, startPrinting) {
  await page.evaluate(awaitPrintDialog);
  await startPrinting();
  const { source, fontStates } = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const file = join(FOLDER, `${name}.pdf`);
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(file, await renderPdf(page, source));

  const info = String(poppler('pdfinfo', file));
  const [widthMm, heightMm] = /Page size:\s+([\d.]+) x ([\d.]+)/
    .exec(info)
    .slice(1)
    .map((points) => Math.round((points * MM_PER_INCH) / 72));
  const tableOf = (...command) =>
    String(poppler(...command, file))
      .trim()
      .split('\n')
      .slice(2);
  return {
    widthMm,
    heightMm,
    pageCount: Number(/Pages:\s+(\d+)/.exec(info)[1]),
    text: String(poppler('pdftotext', '-raw', file, '-')).replace(/\s+/g, ' '),
    fonts: tableOf('pdffonts').map((row) => /^(?:\w+\+)?(\S+)/.exec(row)[1]),
    imageCount: tableOf('pdfimages', '-list').length,
    fontStates,
    async pixels(pageNumber, dpi) {
      const png = poppler('pdftoppm', '-png', '-r', dpi, '-f', pageNumber, '-l', pageNumber, file);
      const { data, info: size } = await sharp(png).greyscale().raw().toBuffer({ resolveWithObject: true });
      return { data, width: size.width, height: size.height, mmPerPixel: MM_PER_INCH / dpi };
    },
  };
}
