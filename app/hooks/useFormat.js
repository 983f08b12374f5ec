import englishNames from 'i18n-iso-countries/langs/en.json';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_CODES, countryName, OWN_RUSSIAN_NAMES } from '../../domain/countries.js';
import { formatDay, formatMinute, formatMoney } from '../i18n/formats';
import { toLatin } from '../../domain/toLatin.js';
import { rememberLast } from '../utils/rememberLast';
import { useReference } from './useReference';

const READS_CYRILLIC = ['ru', 'tg', 'ky'];

const countryOptionsOf = rememberLast((names) =>
  COUNTRY_CODES.map((code) => ({
    value: code,
    label: countryName(code, names),
    keywords: `${countryName(code, englishNames)}|${OWN_RUSSIAN_NAMES[code] ?? ''}`,
  })),
);

const regionOptionsOf = rememberLast((regions, language) =>
  regions.map(({ code, nameRu }) => {
    const latin = toLatin(nameRu);
    const label = READS_CYRILLIC.includes(language) ? nameRu : `${nameRu} · ${latin}`;
    return { value: code, label, keywords: latin };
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
