import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoomablePage } from '../components/gestures';
import { EmptyState, IconButton, PillButton, Row, Stack, Text } from '../components/kit';
import { CornerEditor } from '../components/pages/CornerEditor';
import { PageStage } from '../components/pages/PageStage';
import { PageTools, ToolBar } from '../components/pages/PageTools';
import { usePictureEdits } from '../hooks/intake/usePictureEdits';
import { useAttempt } from '../hooks/useAttempt';
import { useImageState } from '../hooks/pages/useImageState';
import { Page } from './Page';

export function NoSuchPage({ onBack }) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState icon="image" text={t('pages.gone')}>
        <PillButton label={t('common.back')} onPress={() => onBack()} />
      </EmptyState>
    </Page>
  );
}

/**
 * One of a paper's `pages`, to look at, turn and cut out. `onOpen` gets another of them, and `onRedraw` the
 * Picture that takes this one's place. `tools` follow the viewer's own, and `children` stand under the page number.
 */
export function PageViewer({ page, pages, tools, onOpen, onRedraw, children }) {
  const { t } = useTranslation();
  const [attempt, busy] = useAttempt();
  const [isCutting, setCutting] = useState(false);
  const edits = usePictureEdits(page, onRedraw);
  const isMissing = useImageState(page.imageId) === 'missing';
  const isPhotoMissing = useImageState(page.photoImageId ?? page.imageId) === 'missing';

  const index = pages.findIndex(({ id }) => id === page.id);
  const position = t('pages.position', { number: index + 1, total: pages.length });
  if (isCutting)
    return <CornerEditor {...{ page, edits }} label={position} onClose={() => setCutting(false)} />;

  const turnPage = (step) => pages[index + step] && onOpen(pages[index + step]);
  const turnButton = (name, step, icon) => (
    <IconButton
      testID={`viewer-${name}`}
      icon={icon}
      label={t(`pages.${name}`)}
      isRepeatable
      disabled={!pages[index + step]}
      onPress={() => turnPage(step)}
    />
  );
  const allTools = [
    { name: 'rotate', icon: 'rotate', disabled: isMissing, onPress: edits.turn },
    { name: 'crop', icon: 'crop', disabled: isPhotoMissing, onPress: () => setCutting(true) },
    ...tools,
  ];
  return (
    <Stack flex={1}>
      <PageStage>
        {(box) => <ZoomablePage key={page.imageId} {...{ page, box }} label={position} onSwipe={turnPage} />}
      </PageStage>
      <ToolBar>
        <Row>
          {turnButton('previous', -1, 'chevronLeft')}
          <Stack flex={1} alignItems="center">
            <Text testID="viewer-position" role="status" variant="hint" fontFamily="$heading">
              {position}
            </Text>
            {page.isBlurred ? (
              <Text variant="compact" tone="warning">
                {t('pages.blurred')}
              </Text>
            ) : null}
            {children}
          </Stack>
          {turnButton('next', 1, 'chevronRight')}
        </Row>
        <PageTools tools={allTools} {...{ attempt, busy }} />
      </ToolBar>
    </Stack>
  );
}
