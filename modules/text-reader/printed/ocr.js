// tesseract.js's own wrapper starts a worker and fetches its parts, and a page with an opaque origin can do
// neither. So its core is driven directly, in the caller's thread, from bytes.
import startCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';

const STRIP_FILE = '/input';
const WORD_LEVEL = '5';
const LSTM_ENGINE = 1;
const RAW_LINE_MODE = 13;

function openModel(core, language, bytes) {
  const file = `${language}.traineddata`;
  core.FS.writeFile(file, bytes);
  const api = new core.TessBaseAPI();
  if (api.Init(null, language, LSTM_ENGINE) !== 0) throw new Error(`${file} could not be opened`);
  core.FS.unlink(file);
  api.SetPageSegMode(RAW_LINE_MODE);
  // Otherwise every weak line is read a second time, as light text on dark.
  api.SetVariable('tessedit_do_invert', '0');
  return api;
}

function toPgm({ width, height, data }) {
  const header = Array.from(`P5 ${width} ${height} 255\n`, (char) => char.charCodeAt(0));
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}

function parseWords(table) {
  return table
    .split('\n')
    .map((row) => row.split('\t'))
    .filter((cells) => cells[0] === WORD_LEVEL && cells[11].trim())
    .map((cells) => ({
      text: cells[11].trim(),
      confidence: cells[10] / 100,
      left: Number(cells[6]),
      width: Number(cells[8]),
    }));
}

/**
 * Starts Tesseract from its WebAssembly `core` and `models: {eng, rus}`, all as bytes. Nothing is fetched.
 * `readLine(strip, language)` turns a grey image of one line of text into `[{text, confidence, left, width}]` words.
 */
export async function createOcr({ core: wasmBinary, models }) {
  const core = await startCore({ wasmBinary, printErr() {} });
  const apis = {};
  for (const [language, bytes] of Object.entries(models)) apis[language] = openModel(core, language, bytes);

  return {
    readLine(strip, language) {
      const api = apis[language];
      core.FS.writeFile(STRIP_FILE, toPgm(strip));
      api.SetImageFile();
      api.Recognize(null);
      return parseWords(api.GetTSVText());
    },
  };
}
