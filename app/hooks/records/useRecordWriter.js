import { codedError } from '../../utils/codedError';
import { useAccount } from '../useAccount';

const refuse = () => Promise.reject(codedError('unauthorized'));
const NO_WRITER = { save: refuse, saveAll: refuse, update: refuse, remove: refuse };

/** `save`, `saveAll`, `update` and `remove`. Each resolves once the change is in this phone's database. */
export const useRecordWriter = () => useAccount()?.records ?? NO_WRITER;
