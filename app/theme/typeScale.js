import { scalable, textScale } from './textScale';

// Headings grow less than body text, so that a long word still fits on a narrow phone.
// Lines are at least 1.35 high, so that Devanagari is not clipped.
const sized = (fontSize, lineHeight, most) => ({
  fontSize: scalable(fontSize, most),
  lineHeight: scalable(lineHeight, most),
  maxFontSizeMultiplier: most,
});

export const typeScale = {
  title: sized(26, 36, 1.4),
  heading: sized(22, 31, 1.55),
  subheading: sized(19, 27, 1.7),
  large: sized(18, 26, 2),
  body: sized(16, 23, 2),
  caption: sized(14, 20, 2),
  // These have little room to grow.
  ring: sized(20, 28, 1.2),
  hint: sized(16, 23, 1.3),
  compact: sized(14, 20, 1.3),
  figure: sized(14, 20, 1.1),
};

/** With large text, what stood side by side is stacked, and decoration gives up its room. */
export const isTextLarge = () => textScale() > 1.35;
