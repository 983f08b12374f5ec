import { createFont, createTamagui, createTokens, isWeb } from '@tamagui/core';
import { fontFamilies, radius, space } from './app/theme/metrics';
import { palette } from './app/theme/palette';

const font = (family) => createFont({ family: isWeb ? `${family}, sans-serif` : family, size: { true: 16 } });

export default createTamagui({
  tokens: createTokens({ space, size: space, radius, zIndex: { true: 0 }, color: {} }),
  themes: palette,
  fonts: { body: font(fontFamilies.regular), heading: font(fontFamilies.bold) },
  settings: { defaultFont: 'body' },
});
