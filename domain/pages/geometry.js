export const WHOLE_PICTURE = { left: 0, top: 0, right: 1, bottom: 1 };

export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

const scaledSize = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** Shrinks a size to `maxSide`, and never enlarges it. */
export const limitedSize = (size, maxSide) =>
  scaledSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));

export const fittedSize = (size, box) =>
  scaledSize(size, Math.min(box.width / size.width, box.height / size.height));

/** A frame's edges are fractions of the picture. This gives the whole pixels inside it. */
export function pixelsInFrame({ left, top, right, bottom }, { width, height }) {
  const originX = Math.floor(left * width);
  const originY = Math.floor(top * height);
  return {
    originX,
    originY,
    width: Math.ceil(right * width) - originX,
    height: Math.ceil(bottom * height) - originY,
  };
}
