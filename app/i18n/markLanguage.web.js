export function markLanguage(language) {
  document.documentElement.lang = language;
}
