import englishNames from 'i18n-iso-countries/langs/en.json';
import { memoizeOne } from 'memoize-one';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_CODES, countryName, OWN_RUSSIAN_NAMES } from '../../domain/countries.js';
import { searchableRegions } from '../../domain/regions/index.js';
import { languageOf } from '../../languages/index.js';
import { formatDay, formatMinute, formatMoney } from '../i18n/formats';
import { transliterate } from '../../domain/transliterate.js';
import { useReference } from './situation/useReference';

const countryOptionsOf = memoizeOne((names) =>
  COUNTRY_CODES.map((code) => ({
    value: code,
    label: countryName(code, names),
    keywords: `${countryName(code, englishNames)}|${OWN_RUSSIAN_NAMES[code] ?? ''}`,
  })),
);

const regionOptionsOf = memoizeOne((regions, language) =>
  searchableRegions(regions).map(({ code, nameRu, keywords }) => {
    const label = languageOf(language).readsCyrillic ? nameRu : `${nameRu} · ${transliterate(nameRu)}`;
    return { value: code, label, keywords };
  }),
);

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { regions } = useReference();
  return useMemo(() => {
    const countryNames = i18n.getResourceBundle(language, 'countries');
    return {
      day: (day) => formatDay(day, t),
      minute: (instant) => formatMinute(instant, t),
      // A source may be dated by its month or year alone.
      sourceDate: (date) => date.split('-').reverse().join('.'),
      money: formatMoney,
      daysLeft: (days) =>
        days === 0
          ? t('common.today')
          : t(days > 0 ? 'common.inDays' : 'common.daysOverdue', { count: Math.abs(days) }),
      country: (code) => countryName(code, countryNames),
      region: (code) => regions.find((region) => region.code === code)?.nameRu ?? code,
      // Hundreds of entries, which only a few forms need.
      get countryOptions() {
        return countryOptionsOf(countryNames);
      },
      get regionOptions() {
        return regionOptionsOf(regions, language);
      },
    };
  }, [t, i18n, language, regions]);
}
