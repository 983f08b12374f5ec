// Bundles the engine for its two hosts. metro.config.cjs calls this, so every build of the app gets it.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');
const { zipSync } = require('fflate');
const { loadOcrAssets, loadPdfCore, loadQrCore } = require('../printed/assets.js');

const OUTPUT = join(__dirname, '../../../build/text-reader');
// The page can reach no address. Older web views allow WebAssembly only under 'unsafe-eval'.
const POLICY = "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval'";
// A fixed time keeps the archive's digest, and so every browser's copy, valid from build to build.
const ARCHIVE_OPTIONS = { mtime: new Date(2000, 0) };

function scriptOf(entry) {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome70', 'safari15'],
    charset: 'utf8',
    // The libraries' loaders name these for when they run in Node.
    external: ['module', 'fs', 'path', 'crypto', 'node:*'],
  });
  return outputFiles[0].text;
}

const workerScript = () => scriptOf('workerEntry.js');

const webViewHtml = () =>
  `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${POLICY}">` +
  `<script>${scriptOf('webViewEntry.js')}</script>`;

const ADD_ONS = {
  printed() {
    const { core, models } = loadOcrAssets();
    return { core, ...models, qr: loadQrCore() };
  },
  pdf: () => ({ core: loadPdfCore() }),
};

const addOnArchive = (name) => zipSync(ADD_ONS[name](), ARCHIVE_OPTIONS);

// Another Metro may be reading the folder, so a file is replaced whole, and only when it differs.
function publish(name, content) {
  const path = join(OUTPUT, name);
  if (existsSync(path) && readFileSync(path).equals(Buffer.from(content))) return;
  writeFileSync(`${path}.${process.pid}`, content);
  renameSync(`${path}.${process.pid}`, path);
}

/** Writes the files that the app imports from `text-reader-build/`, and returns their folder. */
function bundleTextReader() {
  const asModule = (text) => `export default ${JSON.stringify(text)};\n`;
  mkdirSync(OUTPUT, { recursive: true });
  publish('workerScript.js', asModule(workerScript()));
  publish('webViewHtml.js', asModule(webViewHtml()));
  for (const name of Object.keys(ADD_ONS)) publish(`${name}.zip`, addOnArchive(name));
  return OUTPUT;
}

module.exports = { addOnArchive, bundleTextReader, webViewHtml };
