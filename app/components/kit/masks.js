import { formatWithMask } from 'react-native-mask-input';
import { readText } from '../../../domain/typing.js';

const SEPARATORS = /[\s.-]/g;
const partsOf = (pattern) => [...pattern].map((sign) => (sign === '#' ? /\d/ : sign));

/**
 * Groups the digits of `text` by the first of `patterns` (such as `###-###`) that holds all of it. Text that
 * fits none stays as it is, so a mask never swallows part of what was typed or pasted.
 */
export function masked(text, patterns = []) {
  const bare = readText(text).replace(SEPARATORS, '');
  const keepsAll = (result) => result.replace(SEPARATORS, '') === bare;
  const results = patterns.map((pattern) => formatWithMask({ text: bare, mask: partsOf(pattern) }).masked);
  return results.find(keepsAll) ?? text;
}
