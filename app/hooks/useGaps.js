import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { gapEdits, readGaps } from '../../domain/documents/gaps.js';
import { useSituation } from './situation/useSituation';

/** The state of GapFields. `suggested` has texts by key, which stand until the worker types. */
export function useGaps(gaps, suggested) {
  const situation = useSituation();
  const [own, setOwn] = useState({});
  const typed = { ...suggested, ...own };
  const readings = readGaps(gaps, typed, situation);
  return {
    readings,
    typed,
    onType: (key, text) => setOwn((before) => ({ ...before, [key]: text })),
    isDirty: readings.some(({ key }) => own[key]),
    isSound: readings.every(({ problem }) => !problem),
    edits: () => gapEdits(readings, situation, { now: new Date().toISOString(), newId: uuid }),
  };
}
