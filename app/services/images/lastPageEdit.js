import 'react-native-get-random-values';
import { v4 as uuid } from 'uuid';
import { nextOrder, pagesOf } from '../../../domain/pages/index.js';

/** The edit that puts a stored picture after a document's other pages. */
export function lastPageEdit(records, documentId, picture) {
  const order = nextOrder(pagesOf(records.list('page'), documentId));
  return { kind: 'page', id: uuid(), body: { documentId, order, ...picture } };
}
