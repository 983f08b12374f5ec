import { useMemo } from 'react';
import { pagesOf } from '../../../domain/pages/index.js';
import { useRecords } from '../records/useRecords';

export function usePages(documentId) {
  const pages = useRecords('page');
  return useMemo(() => pagesOf(pages, documentId), [pages, documentId]);
}
