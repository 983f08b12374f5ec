import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cornersToDrag, WHOLE_PHOTO_CORNERS, wholePhotoOf } from '../../../domain/pages/pictures.js';
import { useReaderRunning } from '../../hooks/intake/useReaderRunning';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackButton } from '../../hooks/useBackButton';
import { CornerFrame } from '../gestures';
import { PillButton, Stack, Text } from '../kit';
import { PageStage } from './PageStage';
import { PageTools, ToolBar } from './PageTools';

/** Cuts the paper out of a page's whole photo anew, or gives that photo back. `edits` are from usePictureEdits. */
export function CornerEditor({ page, edits, label, onClose }) {
  const { t } = useTranslation();
  const [attempt, busy] = useAttempt();
  const [cornersAtFirst] = useState(() => cornersToDrag(page.corners));
  const [corners, setCorners] = useState(cornersAtFirst);
  useReaderRunning();
  useBackButton(onClose);

  async function save() {
    const change = corners === WHOLE_PHOTO_CORNERS ? edits.restorePhoto : () => edits.cutOut(corners);
    if (corners === cornersAtFirst || (await attempt(change))) onClose();
  }

  const tools = [
    { name: 'cancel', icon: 'close', onPress: onClose },
    {
      name: 'findEdges',
      icon: 'scan',
      onPress: async () => setCorners(cornersToDrag(await edits.findCorners())),
    },
    { name: 'wholePhoto', icon: 'image', onPress: () => setCorners(WHOLE_PHOTO_CORNERS) },
  ];
  return (
    <Stack flex={1}>
      <PageStage>
        {(box) => (
          <CornerFrame page={wholePhotoOf(page)} {...{ box, label, corners }} onChange={setCorners} />
        )}
      </PageStage>
      <ToolBar>
        <Text variant="compact" tone="muted" textAlign="center">
          {t('pages.cropHint')}
        </Text>
        <PageTools {...{ tools, attempt, busy }} />
        <PillButton testID="crop-save" label={t('common.save')} busy={busy} onPress={save} />
      </ToolBar>
    </Stack>
  );
}
