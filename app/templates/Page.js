import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Scroller, Stack, Text } from '../components/kit';
import { isTextLarge } from '../theme/typeScale';
import { AboveKeyboard } from './AboveKeyboard';
import { RevealContext } from './Revealed';

/** The frame of every screen: an optional white band, scrolling content, and a footer for the main action. */
export function Page({ title, subtitle, header, footer, isFooterPinned, children, testID }) {
  const insets = useSafeAreaInsets();
  const scroller = useRef(null);
  const reveal = useCallback(
    (view) =>
      view.measureLayout(scroller.current.getInnerViewRef(), (_, y) =>
        scroller.current?.scrollTo({ y: y - 16, animated: false }),
      ),
    [],
  );
  const bar = footer ? (
    <Stack
      backgroundColor="$card"
      borderTopWidth={1}
      borderColor="$line"
      paddingHorizontal="$md"
      paddingTop={12}
      paddingBottom={insets.bottom + 12}
      gap="$sm"
    >
      {footer}
    </Stack>
  ) : null;
  // A footer in large text would leave no room for the page, least of all above a keyboard.
  const isPinned = isFooterPinned || !isTextLarge();
  return (
    <AboveKeyboard testID={testID}>
      <Scroller ref={scroller} contentContainerStyle={styles.content}>
        {title || header ? (
          <Stack backgroundColor="$card" padding="$md" gap="$xs">
            {title ? <Text variant="title">{title}</Text> : null}
            {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
            {header}
          </Stack>
        ) : null}
        <Stack flexGrow={1} padding="$md" paddingBottom={footer ? 16 : insets.bottom + 24} gap="$md">
          <RevealContext value={reveal}>{children}</RevealContext>
        </Stack>
        {isPinned ? null : bar}
      </Scroller>
      {isPinned ? bar : null}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
