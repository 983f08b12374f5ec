import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, Icon, Notice, PillButton, Row, Stack, Text, Touchable } from '../components/kit';
import { useCameraFeed } from '../hooks/camera/useCameraFeed';
import { useGalleryPhoto } from '../hooks/camera/useGalleryPhoto';
import { useColors } from '../theme/useColors';
import { Viewfinder } from './Viewfinder';

function SideButton({ icon, label, tone = 'text', ...rest }) {
  return (
    <Touchable style={styles.side} {...rest}>
      <Icon name={icon} tone={tone} size={28} />
      <Text variant="compact" tone={tone} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}

function Shutter({ busy, ...rest }) {
  const { onBrand } = useColors();
  return (
    <Touchable aria-busy={busy} {...rest}>
      <Stack padding={4} borderRadius={40} borderWidth={3} borderColor="$brand">
        <Row width={60} height={60} borderRadius={30} backgroundColor="$brand" justifyContent="center">
          {busy ? (
            <ActivityIndicator aria-hidden color={onBrand} />
          ) : (
            <Icon name="camera" tone="onBrand" size={28} />
          )}
        </Row>
      </Stack>
    </Touchable>
  );
}

function NoCamera({ isGalleryDenied, notice, children }) {
  const { t } = useTranslation();
  return (
    <Stack flexGrow={1} justifyContent="center" padding="$md" gap="$sm">
      {notice}
      <EmptyState
        testID="capture-denied"
        icon="camera"
        text={t(isGalleryDenied ? 'scan.camera.bothDenied' : 'pages.denied.camera')}
      >
        {children}
        {Platform.OS === 'web' ? (
          <Text variant="caption" tone="muted" textAlign="center">
            {t('scan.camera.allowInBrowser')}
          </Text>
        ) : (
          <PillButton
            testID="capture-settings"
            variant="ghost"
            icon="settings"
            label={t('pages.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        )}
      </EmptyState>
    </Stack>
  );
}

/**
 * A screen that takes photos, by camera or from the gallery.
 *
 * `guide` is the window to fill, if any: `{width, aspectRatio, drawing}`. `onPhoto` gets `{uri, release}`, and
 * the frame is busy until it settles. `ownGallery`, as `{pick, isDenied}`, takes the place of picking one photo,
 * and a `notice` that of the `hint`. `children` are further ways on.
 */
export function CaptureFrame({
  facing = 'back',
  guide,
  hint,
  busyText,
  notice,
  onPhoto,
  ownGallery,
  children,
  testID,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [torch, setTorch] = useState(false);
  const [busy, setBusy] = useState(false);
  const [hasMisfired, setMisfired] = useState(false);
  const camera = useCameraFeed({ facing, torch });
  const onePhoto = useGalleryPhoto();
  const gallery = ownGallery ?? onePhoto;

  async function openOtherApp(getPhoto) {
    setBusy(true);
    setMisfired(false);
    try {
      const photo = await getPhoto().catch(() => setMisfired(true));
      if (photo) await onPhoto(photo);
    } finally {
      setBusy(false);
    }
  }

  const fromGallery = { testID: 'capture-gallery', icon: 'image', onPress: () => openOtherApp(gallery.pick) };
  const hasCamera = camera.status !== 'unavailable';
  const fault =
    (hasMisfired && 'scan.camera.misfired') || (hasCamera && gallery.isDenied && 'pages.denied.gallery');
  const message = fault ? <Notice testID="capture-fault" tone="danger" text={t(fault)} /> : notice;

  return (
    <ScrollView testID={testID} contentContainerStyle={styles.content}>
      {hasCamera ? (
        <Viewfinder preview={camera.preview} guide={guide} hint={(busy && busyText) || hint}>
          {busy ? null : message}
        </Viewfinder>
      ) : (
        <NoCamera isGalleryDenied={gallery.isDenied} notice={busy ? null : message}>
          <PillButton {...fromGallery} label={t('pages.gallery')} busy={busy} />
        </NoCamera>
      )}
      <Stack
        backgroundColor="$card"
        paddingHorizontal="$md"
        paddingTop="$sm"
        paddingBottom={insets.bottom + 8}
      >
        {hasCamera ? (
          <Row gap="$sm">
            <SideButton {...fromGallery} label={t('scan.camera.gallery')} disabled={busy} />
            <Shutter
              testID="capture-shutter"
              aria-label={t('pages.camera')}
              busy={busy}
              disabled={busy || camera.status !== 'ready'}
              onPress={() => openOtherApp(camera.takePhoto)}
            />
            {camera.hasTorch ? (
              <SideButton
                testID="capture-torch"
                role="switch"
                aria-checked={torch}
                icon={torch ? 'torch' : 'torchOff'}
                tone={torch ? 'brand' : 'text'}
                label={t('scan.camera.torch')}
                onPress={() => setTorch(!torch)}
              />
            ) : (
              <Stack flex={1} flexBasis={0} />
            )}
          </Row>
        ) : null}
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  side: { alignItems: 'center', flex: 1, justifyContent: 'center', minHeight: 56 },
});
