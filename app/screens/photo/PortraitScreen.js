import { useTranslation } from 'react-i18next';
import { photoSheet } from '../../../domain/photo/sheet.js';
import { Card, EmptyState, Notice, PillButton, Text } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useGo } from '../../hooks/useGo';
import { usePortrait } from '../../hooks/forms/usePortrait';
import { usePrinter } from '../../hooks/files/usePrinter';
import { Page } from '../../templates/Page';
import { ExportFooter } from '../../components/forms/ExportFooter';

export default function PortraitScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const print = usePrinter();
  const [attempt] = useAttempt();
  const { photo, isHere, dataUri, remove } = usePortrait();
  const takePhoto = { testID: 'photo-new', icon: 'camera', onPress: () => go('PhotoCamera') };

  if (!photo) {
    return (
      <Page testID="photo" footer={<PillButton {...takePhoto} label={t('photo.take')} />}>
        <EmptyState icon="portrait" text={t('photo.intro')} />
        <Notice text={t('photo.advice')} />
      </Page>
    );
  }

  async function removeAfterAsking() {
    const question = { title: t('photo.remove'), confirmLabel: t('common.delete'), danger: true };
    if (await confirm(question)) await attempt(remove);
  }

  return (
    <Page
      testID="photo"
      footer={
        <ExportFooter
          blocker={!isHere && t('photo.notHereYet')}
          onExport={async () => print(photoSheet(await dataUri()))}
        />
      }
    >
      <Card alignItems="center">
        <StoredImage imageId={photo.imageId} label={t('photo.title')} width={150} height={200} />
        <Text variant="caption" tone="muted" textAlign="center">
          {t('photo.printing')}
        </Text>
      </Card>
      {photo.isTooSmall ? (
        <Notice
          testID="photo-tooSmall"
          tone="warning"
          title={t('photo.tooSmall')}
          text={t('photo.tooSmallAdvice')}
        />
      ) : null}
      <Notice
        testID={`background-${photo.background}`}
        tone={photo.background === 'white' ? 'brand' : 'warning'}
        text={t(`photo.backgrounds.${photo.background}`)}
      />
      <PillButton {...takePhoto} variant="outline" label={t('photo.retake')} />
      <PillButton
        testID="photo-remove"
        variant="danger"
        icon="trash"
        label={t('common.delete')}
        onPress={removeAfterAsking}
      />
    </Page>
  );
}
