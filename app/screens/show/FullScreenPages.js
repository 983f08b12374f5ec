import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COPY_WORDS } from '../../../domain/russian/copies.js';
import { IconButton, PillButton, Row, Stack, Text } from '../../components/kit';
import { PageStage } from '../../components/pages/PageStage';
import { ZoomablePage } from '../../components/gestures';

/** The viewer without its tools, over the whole screen. */
export function FullScreenPages({ pages, index: first, onClose }) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const turn = (step) => pages[index + step] && setIndex(index + step);
  const turnButton = (step, icon, label) => (
    <IconButton
      isRepeatable
      {...{ icon, label }}
      disabled={!pages[index + step]}
      onPress={() => turn(step)}
    />
  );
  return (
    <Stack testID="shown-viewer" style={StyleSheet.absoluteFill} backgroundColor="$page">
      <PageStage>
        {(box) => (
          <ZoomablePage
            key={index}
            page={pages[index]}
            box={box}
            label={COPY_WORDS.page(index + 1)}
            onSwipe={turn}
          />
        )}
      </PageStage>
      <Row
        backgroundColor="$card"
        padding="$sm"
        paddingBottom={insets.bottom + 8}
        flexWrap="wrap"
        justifyContent="space-between"
      >
        <Row>
          {turnButton(-1, 'chevronLeft', COPY_WORDS.previous)}
          <Text variant="label">{`${index + 1} / ${pages.length}`}</Text>
          {turnButton(1, 'chevronRight', COPY_WORDS.next)}
        </Row>
        <PillButton
          testID="shown-viewer-close"
          variant="outline"
          icon="close"
          label={COPY_WORDS.close}
          onPress={onClose}
        />
      </Row>
    </Stack>
  );
}
