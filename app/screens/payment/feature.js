import { usePaymentPolling } from '../../hooks/payment/usePaymentPolling';
import { later } from '../later';

function PaymentPolling() {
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
  BackgroundTask: PaymentPolling,
};
