import { useTranslation } from 'react-i18next';
import { EmptyState, Text } from '../../components/kit';
import { useConflicts } from '../../hooks/sync/useConflicts';
import { Page } from '../../templates/Page';
import { ConflictCard } from './ConflictCard';

export default function ConflictsScreen() {
  const { t } = useTranslation();
  const { open, settled } = useConflicts();
  const cards = (conflicts, isSettled) =>
    conflicts.map((conflict) => <ConflictCard key={conflict.id} {...{ conflict, isSettled }} />);
  return (
    <Page testID="conflicts-screen">
      {open.length > 0 ? (
        cards(open, false)
      ) : (
        <EmptyState testID="conflicts-none" icon="check" text={t('conflicts.none')} />
      )}
      {settled.length > 0 ? <Text tone="muted">{t('conflicts.settled')}</Text> : null}
      {cards(settled, true)}
    </Page>
  );
}
