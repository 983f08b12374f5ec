import { Text as TamaguiText } from '@tamagui/core';

// Lines are at least 1.35 high, so that Devanagari is not clipped.
const VARIANTS = {
  title: { fontSize: 26, lineHeight: 36, fontFamily: '$heading', role: 'heading', 'aria-level': 1 },
  heading: { fontSize: 22, lineHeight: 31, fontFamily: '$heading', role: 'heading', 'aria-level': 2 },
  subheading: { fontSize: 19, lineHeight: 27, fontFamily: '$heading', role: 'heading', 'aria-level': 3 },
  large: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 16, lineHeight: 23, fontFamily: '$heading' },
  caption: { fontSize: 14, lineHeight: 20 },
};

export function Text({ variant = 'body', tone, ...rest }) {
  return (
    <TamaguiText
      fontFamily="$body"
      color={`$${tone ?? 'text'}`}
      flexShrink={1}
      textAlign="left"
      {...VARIANTS[variant]}
      {...rest}
    />
  );
}
