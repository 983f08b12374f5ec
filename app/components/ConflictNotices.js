import { useTranslation } from 'react-i18next';
import { useConflicts } from '../hooks/sync/useConflicts';
import { useRescued } from '../hooks/sync/useRescued';
import { useGo } from '../hooks/useGo';
import { Notice, PillButton } from './kit';

/** What two phones have left for the worker to look at: two values for one field, or work on a deleted paper. */
export function ConflictNotices({ testID }) {
  const { t } = useTranslation();
  const go = useGo();
  const { open } = useConflicts();
  const { hasUnseen } = useRescued();
  const notice = (name, route) => (
    <Notice testID={`${testID}-${name}`} tone="warning" text={t(`conflicts.${name}.text`)}>
      <PillButton
        testID={`${testID}-${name}-open`}
        variant="outline"
        label={t(`conflicts.${name}.action`)}
        onPress={() => go(route)}
      />
    </Notice>
  );
  return (
    <>
      {open.length > 0 ? notice('unsettled', 'Conflicts') : null}
      {hasUnseen ? notice('rescued', 'Trash') : null}
    </>
  );
}
