// npm runs this before packing, and when installing from git, so that the package holds the built web app.
import { existsSync } from 'node:fs';
import { buildWeb, installDependencies, noteInstalled } from './lib/prepare.js';

// Only `npm pack` in a fresh clone gets here with nothing installed.
if (!existsSync('node_modules')) installDependencies();
buildWeb();
// Or the next command would install it all again.
if (['ci', 'install'].includes(process.env.npm_command)) noteInstalled();
