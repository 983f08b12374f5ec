import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PHOTO_RATIO } from '../../../domain/photo/crop.js';
import { useAttempt } from '../../hooks/useAttempt';
import { usePortrait } from '../../hooks/forms/usePortrait';
import { CaptureFrame } from '../../templates/CaptureFrame';
import { CropStage } from './CropStage';
import { HeadOutline } from './HeadOutline';

const GUIDE_SHARE = 0.72;
const GUIDE = { width: `${GUIDE_SHARE * 100}%`, aspectRatio: PHOTO_RATIO, drawing: <HeadOutline /> };

/** Takes or picks a picture, then crops it. Only the cropped part is ever stored. */
export default function NewPortraitScreen({ navigation }) {
  const { t } = useTranslation();
  const portrait = usePortrait();
  const [attempt, busy] = useAttempt();
  const [picture, setPicture] = useState(null);

  async function open(photo) {
    // A shot holds the whole sensor's view, so its crop starts about where the guide was.
    const isFromGallery = 'byteCount' in photo;
    setPicture({ ...(await portrait.openPicture(photo)), startingZoom: isFromGallery ? 1 : 1 / GUIDE_SHARE });
  }

  async function save(frame) {
    const isSaved = await attempt(() => portrait.save(picture, frame));
    if (isSaved && navigation.isFocused()) navigation.popTo('Photo');
  }

  if (picture) return <CropStage {...{ picture, busy }} onSave={save} onRetake={() => setPicture(null)} />;
  return (
    <CaptureFrame
      testID="photo-camera"
      facing="front"
      guide={GUIDE}
      hint={t('photo.cameraHint')}
      onPhoto={(photo) => attempt(() => open(photo))}
    />
  );
}
