const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const folders = readdirSync(join(__dirname, 'languages'), { withFileTypes: true }).filter((entry) =>
  entry.isDirectory(),
);

// app.json, with each language's wording of the system's permission questions.
module.exports = ({ config }) => ({
  ...config,
  locales: Object.fromEntries(folders.map(({ name }) => [name, `./languages/${name}/permissions.json`])),
});
