const SMALLEST_CROP = 0.1;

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

/** Drags a corner, such as `['left', 'top']`, keeping the frame inside the picture and right side out. */
export function dragCorner(frame, [side, end], { x, y }) {
  const limits = {
    left: [0, frame.right - SMALLEST_CROP],
    right: [frame.left + SMALLEST_CROP, 1],
    top: [0, frame.bottom - SMALLEST_CROP],
    bottom: [frame.top + SMALLEST_CROP, 1],
  };
  return {
    ...frame,
    [side]: clamp(frame[side] + x, ...limits[side]),
    [end]: clamp(frame[end] + y, ...limits[end]),
  };
}
