import { intakeOf } from '../../services/intake/intakeOf';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

/** The open account's intake: see services/intake/createIntake.js. */
export function useIntake() {
  const account = useAccount();
  const { today } = useServices();
  return account && intakeOf(account, today.get);
}
