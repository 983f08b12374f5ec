// A phone's screen reader keeps the voice that its owner chose.
export function markLanguage() {}
