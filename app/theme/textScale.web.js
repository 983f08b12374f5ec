const USUAL_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

export const textScale = () => scale;

/** A size that follows the browser's text size, up to `most` times. */
export const scalable = (size, most) => size * Math.min(scale, most);
