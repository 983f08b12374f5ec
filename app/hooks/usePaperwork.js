import { useMemo } from 'react';
import { CV_ID } from '../../domain/cv/records.js';
import { withAnswers } from '../../domain/forms/index.js';
import { useFacts } from './useFacts';
import { useRecord } from './useRecord';
import { useRecords } from './useRecords';

/** The facts, with what the worker has typed into forms and the CV. */
export function usePaperwork() {
  const facts = useFacts();
  const drafts = useRecords('formDraft');
  const cv = useRecord('cv', CV_ID);
  return useMemo(() => withAnswers(facts, { drafts, cv }), [facts, drafts, cv]);
}
