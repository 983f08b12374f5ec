import './pluralRules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { languageOf } from '../../languages/index.js';
import { markLanguage } from './markLanguage';

// React escapes what it renders, so i18next must not escape it a second time.
i18next.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

export async function switchLanguage(language) {
  const { default: texts, countries } = await languageOf(language).loadScreens();
  for (const [namespace, bundle] of Object.entries({ translation: texts, countries }))
    i18next.addResourceBundle(language, namespace, bundle, false, false, { skipCopy: true });
  await i18next.changeLanguage(language);
  markLanguage(language);
}
