export { straightenPage } from './image/straighten.js';
export { readZone } from './mrz/index.js';
