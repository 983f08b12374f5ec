import { usePaymentPolling } from '../../hooks/usePaymentPolling';
import { later } from '../later';

function PaymentCompanion() {
  usePaymentPolling();
  return null;
}

const route = (name, path, titleKey) => ({ name, path, titleKey, screen: later(`${name}Screen`) });

export default {
  routes: [
    route('Payment', 'payment', 'payment.title'),
    route('PaymentDetails', 'payment/details', 'payment.details.title'),
    route('BankSlip', 'payment/slip', 'payment.slip.title'),
    route('PaidElsewhere', 'payment/elsewhere', 'payment.elsewhere.title'),
  ],
  Companion: PaymentCompanion,
};
