export { default as ru } from './ru/index.js';
export { default as uz } from './uz/index.js';
export { default as tg } from './tg/index.js';
export { default as ky } from './ky/index.js';
export { default as hi } from './hi/index.js';
export { default as en } from './en/index.js';
