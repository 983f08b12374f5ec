// As a share of the photo, the least area that three corners may enclose.
const SMALLEST_TRIANGLE = 0.002;

/** Whether four corners go clockwise round a shape with no dent, which is all that can be flattened. */
export function isConvex(corners) {
  'worklet';
  return corners.every((a, index) => {
    const b = corners[(index + 1) % 4];
    const c = corners[(index + 2) % 4];
    return ((b[0] - a[0]) * (c[1] - b[1]) - (b[1] - a[1]) * (c[0] - b[0])) / 2 >= SMALLEST_TRIANGLE;
  });
}
