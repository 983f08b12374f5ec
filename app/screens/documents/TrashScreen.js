import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PillButton, Text } from '../../components/kit';
import { useRescued } from '../../hooks/sync/useRescued';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useTrash } from '../../hooks/documents/useTrash';
import { Page } from '../../templates/Page';
import { TrashCard } from './TrashCard';

export default function TrashScreen() {
  const { t } = useTranslation();
  const { items, restore, erase } = useTrash();
  const confirm = useConfirm();
  const [attempt] = useAttempt();
  const { hasUnseen, markSeen } = useRescued();
  useEffect(() => {
    if (hasUnseen) markSeen();
  }, [hasUnseen, markSeen]);

  async function eraseAfterAsking(chosen, titleKey) {
    const agreed = await confirm({
      title: t(titleKey),
      message: t('documents.trash.eraseText'),
      confirmLabel: t('documents.trash.erase'),
      danger: true,
    });
    if (agreed) await attempt(() => erase(chosen), t('documents.trash.erased'));
  }

  if (items.length === 0) {
    return (
      <Page testID="trash-screen">
        <EmptyState testID="trash-empty" icon="trash" text={t('documents.trash.empty')} />
      </Page>
    );
  }
  return (
    <Page testID="trash-screen">
      <Text tone="muted">{t('documents.trash.intro')}</Text>
      {items.map((item) => (
        <TrashCard
          key={`${item.kind} ${item.record.id}`}
          item={item}
          onRestore={() => attempt(() => restore(item), t('documents.trash.restored'))}
          onErase={() => eraseAfterAsking([item], 'documents.trash.eraseTitle')}
        />
      ))}
      {items.length > 1 ? (
        <PillButton
          testID="trash-eraseAll"
          variant="danger"
          icon="trash"
          label={t('documents.trash.eraseAll')}
          onPress={() => eraseAfterAsking(items, 'documents.trash.eraseAllTitle')}
        />
      ) : null}
    </Page>
  );
}
