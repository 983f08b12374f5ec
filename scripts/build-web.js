import { buildWeb, installDependencies } from './lib/prepare.js';

installDependencies();
buildWeb();
