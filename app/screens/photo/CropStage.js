import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { frameOf, isTooSmallToPrint, keptInside, MAX_ZOOM } from '../../../domain/photo/crop.js';
import { IconButton, PillButton, Row, Stack, Text } from '../../components/kit';
import { viewfinder } from '../../theme/palette';
import { CropWindow } from './CropWindow';

const ZOOM_STEP = 1.15;

export function CropStage({ picture, busy, onSave, onRetake }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [box, setBox] = useState(null);
  const [crop, setCrop] = useState({ x: 0.5, y: 0.5, zoom: picture.startingZoom });
  const change = (changed) => setCrop((last) => keptInside(changed(last), picture));
  const isTooSmall = isTooSmallToPrint(frameOf(crop, picture), picture);
  const zoomButton = (name, factor, disabled) => (
    <IconButton
      isRepeatable
      testID={`photo-${name}`}
      icon={name}
      label={t(`photo.${name}`)}
      disabled={disabled}
      onPress={() => change((last) => ({ ...last, zoom: last.zoom * factor }))}
    />
  );
  return (
    <Stack flex={1}>
      <Stack flex={1} backgroundColor={viewfinder.ground} padding="$md">
        <Stack
          testID="photo-stage"
          flex={1}
          position="relative"
          alignItems="center"
          justifyContent="center"
          onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setBox(nativeEvent.layout)}
        >
          {box ? <CropWindow {...{ picture, box, crop }} label={t('photo.title')} onChange={change} /> : null}
        </Stack>
      </Stack>
      <Stack backgroundColor="$card" paddingHorizontal="$md" paddingBottom={insets.bottom + 8} gap="$xs">
        <Row paddingVertical="$xs">
          {zoomButton('zoomOut', 1 / ZOOM_STEP, crop.zoom === 1)}
          <Text
            testID="photo-hint"
            role="status"
            variant="compact"
            tone={isTooSmall ? 'warning' : 'muted'}
            flex={1}
            textAlign="center"
          >
            {t(isTooSmall ? 'photo.tooSmall' : 'photo.cropHint')}
          </Text>
          {zoomButton('zoomIn', ZOOM_STEP, crop.zoom === MAX_ZOOM)}
        </Row>
        <PillButton
          testID="photo-save"
          label={t('common.save')}
          busy={busy}
          onPress={() => onSave(frameOf(crop, picture))}
        />
        <PillButton variant="ghost" label={t('photo.retake')} disabled={busy} onPress={onRetake} />
      </Stack>
    </Stack>
  );
}
