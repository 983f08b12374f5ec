// npm runs this before packing, and when installing from git, so that the package holds the built web app.
import { buildWeb } from './lib/prepare.js';

buildWeb();
