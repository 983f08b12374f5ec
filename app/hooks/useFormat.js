import englishNames from 'i18n-iso-countries/langs/en.json';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_CODES, countryName, OWN_RUSSIAN_NAMES } from '../../domain/countries.js';
import { formatDay, formatMinute, formatMoney } from '../i18n/formats';
import { toLatin } from '../../domain/toLatin.js';
import { useReference } from './useReference';

const READS_CYRILLIC = ['ru', 'tg', 'ky'];

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { regions } = useReference();
  return useMemo(() => {
    const country = (code) => countryName(code, i18n.getResourceBundle(language, 'countries'));
    const regionOptions = regions.map(({ code, nameRu }) => ({
      value: code,
      label: READS_CYRILLIC.includes(language) ? nameRu : `${nameRu} · ${toLatin(nameRu)}`,
      keywords: toLatin(nameRu),
    }));
    return {
      day: (day) => formatDay(day, t),
      minute: (instant) => formatMinute(instant, t),
      money: formatMoney,
      daysLeft: (days) =>
        days === 0
          ? t('common.today')
          : t(days > 0 ? 'common.inDays' : 'common.daysOverdue', { count: Math.abs(days) }),
      country,
      region: (code) => regions.find((region) => region.code === code)?.nameRu ?? code,
      countryOptions: COUNTRY_CODES.map((code) => ({
        value: code,
        label: country(code),
        keywords: `${countryName(code, englishNames)}|${OWN_RUSSIAN_NAMES[code] ?? ''}`,
      })),
      regionOptions,
    };
  }, [t, i18n, language, regions]);
}
