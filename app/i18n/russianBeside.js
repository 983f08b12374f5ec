/** The Russian name to put under a translated one, unless the worker reads Russian anyway. */
export const russianBeside = (i18n, nameRu) => (i18n.language === 'ru' ? undefined : nameRu);
