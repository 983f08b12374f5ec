import { useMemo } from 'react';
import { CV_ID } from '../../../domain/cv/records.js';
import { withAnswers } from '../../../domain/forms/index.js';
import { useRecord } from '../records/useRecord';
import { useRecords } from '../records/useRecords';
import { useSituation } from '../situation/useSituation';

/** The situation, with what the worker has typed into forms and the CV. */
export function usePaperwork() {
  const situation = useSituation();
  const drafts = useRecords('formDraft');
  const cv = useRecord('cv', CV_ID);
  return useMemo(() => withAnswers(situation, { drafts, cv }), [situation, drafts, cv]);
}
