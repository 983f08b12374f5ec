import { useTranslation } from 'react-i18next';
import { Notice } from '../kit';

/** Why the money of a receipt or a slip, as it was `read`, may not go to this worker's patent. */
export function ReceiptWarnings({ warnings, read: { kbk, payerInn } }) {
  const { t } = useTranslation();
  return warnings.map((name) => (
    <Notice
      key={name}
      testID={`receipt-${name}`}
      tone="warning"
      text={t(`intake.warnings.${name}`, { kbk, inn: payerInn })}
    />
  ));
}
