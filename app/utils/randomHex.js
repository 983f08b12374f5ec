import 'react-native-get-random-values';
import { bytesToHex } from '@noble/hashes/utils.js';

export const randomHex = (byteCount) =>
  bytesToHex(globalThis.crypto.getRandomValues(new Uint8Array(byteCount)));
