import { useMemo } from 'react';
import { confirmedEdits } from '../../../domain/intake/edits.js';
import { reviewSheets } from '../../../domain/intake/review.js';
import { useAccount } from '../useAccount';
import { useRecords } from '../records/useRecords';
import { useSituation } from '../situation/useSituation';
import { useIntake } from './useIntake';

const sheetIdsOf = (items) => items.flatMap(({ sheets }) => sheets.map(({ id }) => id));

/** The Review of `sheets`, and what the worker can do about it. Answers outlive a restart, as the sheets do. */
export function useReview(sheets) {
  const records = useAccount()?.records;
  const intake = useIntake();
  const situation = useSituation();
  const pages = useRecords('page');
  const known = useMemo(() => ({ ...situation, pages }), [situation, pages]);
  const review = useMemo(() => reviewSheets(sheets, known), [sheets, known]);

  // It holds in memory at once. If the disk is full, confirming is what says so.
  const change = (item, changes) => intake.sheets.change(sheetIdsOf([item]), changes).catch(() => {});

  function chooseType(item, chosenType) {
    const isUnread =
      chosenType !== 'other' && item.sheets.every(({ reading }) => reading?.type !== chosenType);
    change(item, { chosenType, answers: undefined, ...(isUnread && { step: 'read' }) });
  }

  async function confirm() {
    const { edits, sheetIds } = confirmedEdits(review, known, records.now());
    await records.saveAll(edits);
    await intake.sheets.remove(sheetIds);
  }

  return {
    review,
    confirm,
    chooseType,
    answer: (item, answers) => change(item, { answers: { ...item.answers, ...answers } }),
    joinTo: (item, other) => change(item, { pageOf: other.id, answers: undefined }),
    readAgain: (item) =>
      change(item, { step: item.sheets.some(({ photoImageId }) => photoImageId) ? 'read' : 'flatten' }),
    discard: (items) => intake.sheets.remove(sheetIdsOf(items)),
  };
}
