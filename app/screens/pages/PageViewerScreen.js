import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WHOLE_PICTURE } from '../../../domain/pages/geometry.js';
import { EmptyState, IconButton, PillButton, Row, Stack, Text } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useImageState } from '../../hooks/useImageState';
import { usePageEdits } from '../../hooks/usePageEdits';
import { usePages } from '../../hooks/usePages';
import { useRecord } from '../../hooks/useRecord';
import { useTrash } from '../../hooks/useTrash';
import { Page } from '../../templates/Page';
import { paperTitle } from '../documents/wording';
import { CropFrame } from './CropFrame';
import { PageStage } from '../../components/pages/PageStage';
import { PageTools } from './PageTools';
import { ZoomablePage } from '../../components/gestures';

function Viewer({ page, navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { trashPages } = useTrash();
  const confirm = useConfirm();
  const [attempt, busy] = useAttempt();
  const pages = usePages(page.documentId);
  const { rotate, crop, move } = usePageEdits(page, pages);
  const state = useImageState(page.imageId) ?? 'missing';
  const [frame, setFrame] = useState(null);

  const document = useRecord('document', page.documentId);
  const title = document ? paperTitle(t, document) : t('pages.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const index = pages.findIndex(({ id }) => id === page.id);
  const position = t('pages.position', { number: index + 1, total: pages.length });
  const [previous, next] = [pages[index - 1], pages[index + 1]];
  const open = (other) => other && navigation.setParams({ pageId: other.id });

  async function saveCrop() {
    if (frame === WHOLE_PICTURE || (await attempt(() => crop(frame), t('pages.cropped')))) setFrame(null);
  }

  async function remove() {
    const question = {
      title: t('pages.deleteTitle'),
      message: t('pages.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    if (next || previous) open(next ?? previous);
    else navigation.goBack();
    await attempt(() => trashPages([page]));
  }

  const isMissing = state === 'missing';
  const tools = [
    { name: 'rotate', icon: 'rotate', disabled: isMissing, onPress: () => attempt(rotate) },
    { name: 'crop', icon: 'crop', disabled: isMissing, onPress: () => setFrame(WHOLE_PICTURE) },
    { name: 'earlier', icon: 'moveBack', disabled: !previous, onPress: () => attempt(() => move(-1)) },
    { name: 'later', icon: 'moveOn', disabled: !next, onPress: () => attempt(() => move(1)) },
    { name: 'delete', icon: 'trash', onPress: remove },
  ];

  return (
    <Stack flex={1}>
      <PageStage>
        {(box) =>
          frame ? (
            <CropFrame {...{ page, box, frame }} onChange={setFrame} />
          ) : (
            <ZoomablePage
              key={page.imageId}
              {...{ page, box }}
              label={position}
              onSwipe={(step) => open(pages[index + step])}
            />
          )
        }
      </PageStage>
      <Stack backgroundColor="$card" padding="$sm" paddingBottom={insets.bottom + 8} gap="$xs">
        {frame ? (
          <>
            <Text variant="compact" tone="muted" textAlign="center">
              {t('pages.cropHint')}
            </Text>
            <PillButton testID="crop-save" label={t('common.save')} busy={busy} onPress={saveCrop} />
            <PillButton variant="ghost" label={t('common.cancel')} onPress={() => setFrame(null)} />
          </>
        ) : (
          <>
            <Row>
              <IconButton
                testID="viewer-previous"
                icon="chevronLeft"
                label={t('pages.previous')}
                disabled={!previous}
                onPress={() => open(previous)}
              />
              <Stack flex={1} alignItems="center">
                <Text testID="viewer-position" role="status" variant="hint" fontFamily="$heading">
                  {position}
                </Text>
                {isMissing ? (
                  <Text variant="compact" tone="muted">
                    {t('pages.notHereYet')}
                  </Text>
                ) : (
                  <SyncBadge state={state} variant="compact" />
                )}
              </Stack>
              <IconButton
                testID="viewer-next"
                icon="chevronRight"
                label={t('pages.next')}
                disabled={!next}
                onPress={() => open(next)}
              />
            </Row>
            <PageTools tools={tools} busy={busy} />
          </>
        )}
      </Stack>
    </Stack>
  );
}

export default function PageViewerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const page = useRecord('page', route.params?.pageId);
  if (page && !page.trashedAt) return <Viewer {...{ page, navigation }} />;
  return (
    <Page>
      <EmptyState icon="image" text={t('pages.gone')}>
        <PillButton label={t('common.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Page>
  );
}
