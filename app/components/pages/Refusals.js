import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/errorText';
import { Notice } from '../kit';

/** Names each file that was not taken. */
export function Refusals({ refusals }) {
  const { t } = useTranslation();
  return refusals.map(({ name, code }, index) => (
    <Notice key={index} testID="pages-failure" tone="danger" title={name} text={errorText(t, code)} />
  ));
}
