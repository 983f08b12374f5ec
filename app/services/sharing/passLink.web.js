export const LINK_IS_COPIED = true;
export const passLink = (url) => navigator.clipboard.writeText(url);
