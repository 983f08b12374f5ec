import { useEffect, useMemo } from 'react';
import { useObserved } from '../useObserved';
import { useIntake } from './useIntake';

/**
 * What is being added to the target with this id, or with none to "Add papers": its `sheets`, the file that is
 * `storing`, and the `refusals`, which last until the screen is left.
 */
export function useSheets(targetId) {
  const intake = useIntake();
  const all = useObserved(intake?.sheets, () => intake?.sheets.list());
  const status = useObserved(intake?.status, () => intake?.status.get());
  const sheets = useMemo(() => (all ?? []).filter(({ target }) => target?.id === targetId), [all, targetId]);
  useEffect(() => () => intake?.forgetRefusals(targetId), [intake, targetId]);
  return {
    sheets,
    storing: status?.storing && status.storing.targetId === targetId ? status.storing : null,
    refusals: (status?.refusals ?? []).filter((refusal) => refusal.targetId === targetId),
  };
}
