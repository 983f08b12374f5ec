export const TEXT_IS_COPIED = true;
export const passText = (text) => navigator.clipboard.writeText(text);
