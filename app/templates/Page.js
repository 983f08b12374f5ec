import { useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack, Text } from '../components/kit';
import { AboveKeyboard } from './AboveKeyboard';
import { RevealContext } from './Revealed';

/** The frame of every screen: an optional white band, scrolling content, and a footer for the main action. */
export function Page({ title, subtitle, header, footer, children, testID }) {
  const insets = useSafeAreaInsets();
  const scroller = useRef(null);
  const reveal = useCallback(
    (view) =>
      view.measureLayout(scroller.current.getInnerViewRef(), (_, y) =>
        scroller.current?.scrollTo({ y: y - 16, animated: false }),
      ),
    [],
  );
  return (
    <AboveKeyboard testID={testID}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        {title || header ? (
          <Stack backgroundColor="$card" padding="$md" gap="$xs">
            {title ? <Text variant="title">{title}</Text> : null}
            {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
            {header}
          </Stack>
        ) : null}
        <Stack padding="$md" paddingBottom={footer ? 16 : insets.bottom + 24} gap="$md">
          <RevealContext value={reveal}>{children}</RevealContext>
        </Stack>
      </ScrollView>
      {footer ? (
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
      ) : null}
    </AboveKeyboard>
  );
}
