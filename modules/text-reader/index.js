export { MAX_SIDE } from './image/limits.js';
export { straightenPage } from './image/straighten.js';
export { readZone } from './mrz/index.js';
