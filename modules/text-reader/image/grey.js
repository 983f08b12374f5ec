// A grey image is {width, height, data} with one byte a pixel. Pixel (0, 0) covers 0..1 on both axes.

/** Transparent pixels count as white paper. */
export function toGrey({ width, height, data }) {
  const grey = new Uint8Array(width * height);
  const words = new DataView(data.buffer, data.byteOffset);
  for (let pixel = 0; pixel < grey.length; pixel += 1) {
    const rgba = words.getInt32(pixel << 2, true);
    const light = ((rgba & 255) * 77 + ((rgba >> 8) & 255) * 150 + ((rgba >> 16) & 255) * 29) >> 8;
    const alpha = rgba >>> 24;
    grey[pixel] = alpha === 255 ? light : (255 - ((255 - light) * alpha) / 255) | 0;
  }
  return { width, height, data: grey };
}

export function halve({ width: fullWidth, height: fullHeight, data: full }) {
  const width = fullWidth >> 1;
  const height = fullHeight >> 1;
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0, at = 2 * y * fullWidth; x < width; x += 1, at += 2) {
      data[y * width + x] =
        (full[at] + full[at + 1] + full[at + fullWidth] + full[at + fullWidth + 1] + 2) >> 2;
    }
  }
  return { width, height, data };
}

/** Each pixel becomes a 1-2-1 mean with its neighbours, both ways. */
export function soften({ width, height, data }) {
  const along = (values, step) => {
    const mixed = values.slice();
    for (let at = step; at < values.length - step; at += 1) {
      mixed[at] = (values[at - step] + 2 * values[at] + values[at + step] + 2) >> 2;
    }
    return mixed;
  };
  return { width, height, data: along(along(data, 1), width) };
}

/** The brightness between pixels. Outside the image, its edge goes on. */
export function brightnessAt({ width, height, data }, x, y) {
  const across = x < 0.5 ? 0 : x > width - 0.501 ? width - 1.001 : x - 0.5;
  const down = y < 0.5 ? 0 : y > height - 0.501 ? height - 1.001 : y - 0.5;
  const left = across | 0;
  const top = down | 0;
  const at = top * width + left;
  const upper = data[at] + (data[at + 1] - data[at]) * (across - left);
  const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * (across - left);
  return upper + (lower - upper) * (down - top);
}
