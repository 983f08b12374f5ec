// Puts a Brotli and a gzip copy beside each large text file of the web build, for the server to send as is.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's highest quality is a tenth smaller, and takes twenty times as long.
const ENCODERS = {
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

async function compress(file) {
  const bytes = await readFile(file);
  for (const [ending, encode] of Object.entries(ENCODERS))
    await writeFile(`${file}.${ending}`, await encode(bytes));
}

const names = await readdir('dist', { recursive: true });
await Promise.all(
  names.filter((name) => /\.(js|json|css|wasm|ttf)$/.test(name)).map((name) => compress(join('dist', name))),
);
