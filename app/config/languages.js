export const LANGUAGES = [
  { code: 'ru', name: 'Русский' },
  { code: 'uz', name: 'Oʻzbekcha' },
  { code: 'tg', name: 'Тоҷикӣ' },
  { code: 'ky', name: 'Кыргызча' },
  { code: 'hi', name: 'हिन्दी' },
  { code: 'en', name: 'English' },
];

export const DEFAULT_LANGUAGE = 'ru';
