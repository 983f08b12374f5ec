import { buildWeb, installDependencies } from './lib/prepare.js';

installDependencies();
process.env.WEB_DIR = buildWeb();
await import('../backend/src/main.js');
