import { paperIcon } from '../../components/papers/PaperPicture';
import { paperTitle } from '../../components/papers/wording';

export const typeTitle = (t, type) => (type === 'paymentSlip' ? t('intake.slip') : paperTitle(t, { type }));
export const typeIcon = (type) => (type === 'paymentSlip' ? 'qrCode' : paperIcon({ type }));

export function itemTitle(t, { kind, type, isUnknown }) {
  if (kind === 'waiting') return t('scan.states.waiting');
  return isUnknown ? t('intake.whatIsIt') : typeTitle(t, type);
}
