import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_CODES, countryName } from '../../domain/countries.js';
import { formatDay, formatMoney } from '../i18n/formats';
import { useReference } from './useReference';

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { regions } = useReference();
  return useMemo(() => {
    const country = (code) => countryName(code, i18n.getResourceBundle(language, 'countries'));
    const regionOptions = regions.map(({ code, nameRu }) => ({ value: code, label: nameRu }));
    return {
      day: (day) => formatDay(day, t),
      money: formatMoney,
      daysLeft: (days) => days === 0 ? t('common.today') : t(days > 0 ? 'common.inDays' : 'common.daysOverdue', { count: Math.abs(days) }),
      country,
      region: (code) => regionOptions.find(({ value }) => value === code)?.label ?? code,
      countryOptions: COUNTRY_CODES.map((code) => ({ value: code, label: country(code) })),
      regionOptions,
    };
  }, [t, i18n, language, regions]);
}
