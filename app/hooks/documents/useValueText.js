import { useTranslation } from 'react-i18next';
import { masked } from '../../components/kit/masks';
import { useFormat } from '../useFormat';

/** Words a field's stored value for the worker. */
export function useValueText() {
  const { t } = useTranslation();
  const { day, region, country, money } = useFormat();
  const formats = { date: day, region, country, money, choice: (option) => t(`documents.options.${option}`) };
  return ({ input, masks }, value) => formats[input]?.(value) ?? masked(String(value), masks);
}
