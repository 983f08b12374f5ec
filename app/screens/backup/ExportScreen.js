import { useTranslation } from 'react-i18next';
import { Card, Notice, PillButton, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useExport } from '../../hooks/backup/useExport';
import { useImageTransfers } from '../../hooks/pages/useImageTransfers';
import { useRecords } from '../../hooks/records/useRecords';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Page } from '../../templates/Page';
import { Counts, PhotoProgress } from './Counts';

function Outcome({ name, isSaved, missing }) {
  const { t } = useTranslation();
  return (
    <Notice
      testID="export-done"
      isAlert
      tone={missing > 0 ? 'warning' : isSaved ? 'brand' : 'muted'}
      title={t(isSaved ? 'backup.export.saved' : 'backup.export.checkArrival', { name })}
      text={missing > 0 ? t('backup.export.leftOut', { number: missing }) : t('backup.export.keep')}
    />
  );
}

export default function ExportScreen() {
  const { t } = useTranslation();
  const { start, progress, outcome } = useExport();
  const { total, missing } = useImageTransfers();
  const { firstSyncDone } = useSyncStatus();
  const documents = useRecords('document').filter(({ trashedAt }) => !trashedAt);
  const [attempt, busy] = useAttempt();
  const footer = (
    <>
      <PhotoProgress progress={progress} />
      <PillButton
        testID="export-start"
        icon="download"
        label={t('backup.export.action')}
        busy={busy}
        onPress={() => attempt(start)}
      />
    </>
  );
  return (
    <Page testID="export-screen" footer={footer}>
      {outcome ? <Outcome {...outcome} /> : null}
      {missing > 0 && !outcome ? (
        <Notice testID="export-missing" tone="warning" text={t('backup.notHere', { number: missing })} />
      ) : null}
      {firstSyncDone ? null : <Notice tone="warning" text={t('backup.export.notSynced')} />}
      <Card>
        <Text>{t('backup.export.text')}</Text>
        <Counts counts={{ documents: documents.length, images: total - missing }} />
      </Card>
      {outcome ? null : <Notice text={t('backup.export.keep')} />}
    </Page>
  );
}
