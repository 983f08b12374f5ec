// Phones get the fonts at build time, from plugins/withFonts.cjs.
export function loadFonts() {}
