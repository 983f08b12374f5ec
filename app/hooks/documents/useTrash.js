import {
  eraseItem,
  restoreItem,
  trashDocument,
  trashItems,
  trashPage,
} from '../../../domain/documents/trash.js';
import { useAccount } from '../useAccount';
import { useRecords } from '../records/useRecords';
import { useRecordWriter } from '../records/useRecordWriter';

/** What rests in the trash, and the ways in and out of it. */
export function useTrash() {
  const records = useAccount()?.records;
  const { saveAll } = useRecordWriter();
  const documents = useRecords('document');
  const pages = useRecords('page');
  return {
    items: records ? trashItems({ documents, pages }, records.now()) : [],
    trashDocument: (document) => saveAll(trashDocument(document, records.now(), pages)),
    trashPages: (chosen) => saveAll(chosen.flatMap((page) => trashPage(page, records.now()))),
    restore: (item) => saveAll(restoreItem(item)),
    erase: (items) => saveAll(items.flatMap((item) => eraseItem(item, pages))),
  };
}
