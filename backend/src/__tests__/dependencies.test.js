import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import { test } from 'node:test';
import { build } from 'esbuild';
import { ROOT } from '../../../scripts/lib/run.js';

const { bin, dependencies, files } = JSON.parse(readFileSync(join(ROOT, 'package.json')));
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: Object.values(bin),
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  metafile: true,
  write: false,
});

test('`dependencies` holds just what the server imports, and the app’s packages are devDependencies', () => {
  const imported = Object.values(metafile.inputs)
    .flatMap(({ imports }) => imports)
    .filter(({ external, path }) => external && !isBuiltin(path))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  assert.deepEqual(Object.keys(dependencies).sort(), [...new Set(imported)].sort());
});

test('the package holds every file that the server imports', () => {
  const isPacked = (path) => files.some((entry) => `${path}/`.startsWith(`${entry}/`));
  assert.deepEqual(
    Object.keys(metafile.inputs).filter((path) => !isPacked(path)),
    [],
  );
});
