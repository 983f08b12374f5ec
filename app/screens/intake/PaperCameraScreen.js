import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES } from '../../../domain/documents/index.js';
import { isForPaper, PAYMENT_FORM } from '../../../domain/intake/sheets.js';
import { Notice, PillButton, Row, Stack } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useFilePicking } from '../../hooks/intake/useFilePicking';
import { useIntake } from '../../hooks/intake/useIntake';
import { useReaderRunning } from '../../hooks/intake/useReaderRunning';
import { useSheets } from '../../hooks/intake/useSheets';
import { useAttempt } from '../../hooks/useAttempt';
import { usePages } from '../../hooks/pages/usePages';
import { useTrash } from '../../hooks/documents/useTrash';
import { errorText } from '../../i18n/errorText';
import { CaptureFrame } from '../../templates/CaptureFrame';

const SHOTS_IN_SIGHT = 3;

const targetOf = ({ type, id } = {}) =>
  id && [...DOCUMENT_TYPES, PAYMENT_FORM].includes(type) ? { type, id } : undefined;

function Shot({ shot: { imageId, isBlurred } }) {
  const frame = { width: 44, height: 52, borderRadius: '$input', borderWidth: 2 };
  return (
    <StoredImage
      testID="camera-shot"
      thumbnail
      imageId={imageId}
      borderColor={isBlurred ? '$warning' : '$accent'}
      {...frame}
    />
  );
}

/**
 * Takes page after page, for the `{type, id}` in its address or else for "Add papers". Each is stored before
 * the shutter is free again, so none is lost if the app is killed.
 */
export function PaperCameraScreen({ route, navigation }) {
  const { t } = useTranslation();
  const target = targetOf(route.params);
  const intake = useIntake();
  const { trashPages } = useTrash();
  const [attempt] = useAttempt();
  const { pick, deniedSource } = useFilePicking(target);
  const { sheets, refusals } = useSheets(target?.id);
  const pages = usePages(target?.id);
  const arePages = isForPaper({ target });
  const pictures = arePages ? pages : sheets;
  const [idsAtFirst] = useState(() => pictures.map(({ id }) => id));
  const shots = pictures.filter(({ id, imageId }) => imageId && !idsAtFirst.includes(id));
  const last = shots.at(-1);
  useReaderRunning();

  const finish = () => (target ? navigation.goBack() : navigation.popTo('AddPapers'));
  const retake = () => attempt(() => (arePages ? trashPages([last]) : intake.sheets.remove([last.id])));

  async function pickMany() {
    if ((await pick('gallery')) > 0) finish();
  }

  const fault = refusals.length > 0 && errorText(t, refusals[0].code);
  const blur = last?.isBlurred ? (
    <Notice testID="camera-blurred" tone="warning" isAlert title={t('pages.blurred')}>
      <PillButton
        testID="camera-retake"
        variant="outline"
        icon="undo"
        label={t('pages.retake')}
        onPress={retake}
      />
    </Notice>
  ) : null;
  return (
    <CaptureFrame
      testID="paper-camera"
      hint={t(last ? 'pages.nextShot' : 'pages.firstShot')}
      notice={fault ? <Notice testID="capture-fault" tone="danger" text={fault} /> : blur}
      onPhoto={(photo) => intake.add([photo], target)}
      ownGallery={{ pick: pickMany, isDenied: Boolean(deniedSource) }}
    >
      <Row minHeight={60} paddingTop="$sm" gap="$xs">
        {shots.slice(-SHOTS_IN_SIGHT).map((shot) => (
          <Shot key={shot.id} shot={shot} />
        ))}
        <Stack flex={1} paddingLeft={last ? 8 : 0}>
          <PillButton
            testID="camera-done"
            variant={last ? 'primary' : 'ghost'}
            label={last ? `${t('common.done')} (${shots.length})` : t('common.cancel')}
            onPress={finish}
          />
        </Stack>
      </Row>
    </CaptureFrame>
  );
}
