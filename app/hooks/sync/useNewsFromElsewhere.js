import { useAccount } from '../useAccount';

const TELLING_FIELDS = { added: 'type', deleted: 'trashedAt' };

/** A held edition's `news` (see `heldEdition`), unless this phone made it, as by saving a paper's first page. */
export function useNewsFromElsewhere({ id, news }) {
  const records = useAccount()?.records;
  const field = TELLING_FIELDS[news];
  return field && records?.wasWrittenHere('document', id, field) ? null : news;
}
