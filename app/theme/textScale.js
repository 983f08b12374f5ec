import { PixelRatio } from 'react-native';

export const textScale = () => PixelRatio.getFontScale();

// A phone scales text by itself, up to the text's `maxFontSizeMultiplier`.
export const scalable = (size) => size;
