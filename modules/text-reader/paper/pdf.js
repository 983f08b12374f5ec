// The package's classes give a page's text without its places, so this calls PDFium's own interface, which it also exports.
import { PDFiumModule } from '@hyzyla/pdfium';
import { readingSize } from '../image/limits.js';

const LOCKED = [4, 5];
const [WITH_ANNOTATIONS, AS_RGBA] = [0x01, 0x10];
const WHITE = 0xffffffff;
// 150 dots to the inch on A4.
const SHORTER_SIDE = 1240;
const MOST_CHARACTERS = 20_000;

function toLine(characters) {
  const { baseline } = characters[0];
  const height = Math.max(1, ...characters.map(({ rise }) => rise));
  const words = [];
  characters.forEach(({ text, x, endX, startsWord }, at) => {
    if (startsWord || at === 0)
      words.push({ text: '', confidence: 1, box: { x, y: baseline - height, height } });
    const word = words[words.length - 1];
    word.text += text;
    word.box.width = endX - word.box.x;
  });
  return { words };
}

/** Joins characters into lines of words. A new row starts a line, as does a gap wider than the font's `size`. */
function toLines(characters) {
  const lines = [];
  let last;
  characters.forEach((character, at) => {
    const { text, x, baseline, size } = character;
    if (!text.trim()) return;
    if (!last || Math.abs(baseline - last.baseline) > size / 3 || Math.abs(x - last.endX) > size)
      lines.push([]);
    lines[lines.length - 1].push({ ...character, startsWord: characters[at - 1] !== last });
    last = character;
  });
  return lines.map(toLine);
}

/**
 * Starts PDFium from its WebAssembly bytes. `open(bytes)` closes the PDF before it and gives the number of
 * pages; `page(index)` gives `{pixels, lines}`, with the text layer's lines. Both throw `pdfLocked` or `pdfDamaged`.
 */
export async function createPdfReader(wasmBinary) {
  const pdfium = await PDFiumModule({ wasmBinary, locateFile: () => '' });
  const { malloc, free } = pdfium.wasmExports;
  pdfium._FPDF_InitLibrary();
  const scratch = malloc(32);
  let [file, pdf] = [0, 0];

  function open(bytes) {
    pdfium._FPDF_CloseDocument(pdf);
    free(file);
    file = malloc(bytes.length);
    pdfium.HEAPU8.set(bytes, file);
    pdf = pdfium._FPDF_LoadMemDocument(file, bytes.length, 0);
    if (!pdf && LOCKED.includes(pdfium._FPDF_GetLastError())) throw new Error('pdfLocked');
    const pageCount = pdfium._FPDF_GetPageCount(pdf);
    if (pageCount < 1) throw new Error('pdfDamaged');
    return pageCount;
  }

  function draw(page, { width, height }) {
    const bitmap = pdfium._FPDFBitmap_Create(width, height, 1);
    pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS | AS_RGBA);
    const start = pdfium._FPDFBitmap_GetBuffer(bitmap);
    const data = pdfium.HEAPU8.slice(start, start + width * height * 4);
    pdfium._FPDFBitmap_Destroy(bitmap);
    return { width, height, data };
  }

  function charactersOn(page, { width, height }) {
    function toPixels(x, y) {
      pdfium._FPDF_PageToDevice(page, 0, 0, width, height, 0, x, y, scratch, scratch + 4);
      return [...new Int32Array(pdfium.HEAPU8.buffer, scratch, 2)];
    }
    const layer = pdfium._FPDFText_LoadPage(page);
    const length = Math.min(MOST_CHARACTERS, pdfium._FPDFText_CountChars(layer));
    const characters = Array.from({ length }, (_, index) => {
      pdfium._FPDFText_GetLooseCharBox(layer, index, scratch);
      const [left, top, right, bottom] = new Float32Array(pdfium.HEAPU8.buffer, scratch, 4);
      const [[x, y], [endX, endY]] = [toPixels(left, top), toPixels(right, bottom)];
      const doubles = () => new Float64Array(pdfium.HEAPU8.buffer, scratch, 4);
      pdfium._FPDFText_GetCharOrigin(layer, index, scratch, scratch + 8);
      const [, baseline] = toPixels(left, doubles()[1]);
      pdfium._FPDFText_GetCharBox(layer, index, scratch, scratch + 8, scratch + 16, scratch + 24);
      const rise = baseline - toPixels(left, doubles()[3])[1];
      const text = String.fromCharCode(pdfium._FPDFText_GetUnicode(layer, index));
      return { text, x, endX, baseline, rise, size: Math.max(1, endY - y) };
    });
    pdfium._FPDFText_ClosePage(layer);
    return characters;
  }

  function page(index) {
    const loaded = pdfium._FPDF_LoadPage(pdf, index);
    if (!loaded) throw new Error('pdfDamaged');
    const [width, height] = [pdfium._FPDF_GetPageWidth(loaded), pdfium._FPDF_GetPageHeight(loaded)];
    const scale = SHORTER_SIDE / Math.min(width, height);
    const size = readingSize({ width: width * scale, height: height * scale });
    const result = { pixels: draw(loaded, size), lines: toLines(charactersOn(loaded, size)) };
    pdfium._FPDF_ClosePage(loaded);
    return result;
  }

  return { open, page };
}
