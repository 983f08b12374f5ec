import { useAccount } from '../useAccount';
import { useObserved } from '../useObserved';
import { useReference } from './useReference';
import { useToday } from './useToday';
import { situationOf } from '../../services/situation';

/** The open account's situation (domain/situation). It keeps its identity until a fact, a rule or the day changes. */
export function useSituation() {
  const records = useAccount()?.records;
  const reference = useReference();
  const today = useToday();
  return useObserved(records, () => situationOf(records, reference, today));
}
