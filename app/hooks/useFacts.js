import { useMemo } from 'react';
import { factsFromRecords } from '../../domain/facts.js';
import { useRecords } from './useRecords';
import { useReference } from './useReference';
import { useToday } from './useToday';

/** What the rules read. The object keeps its identity until one of its parts changes. */
export function useFacts() {
  const user = useRecords('user');
  const document = useRecords('document');
  const step = useRecords('step');
  const trip = useRecords('trip');
  const patentPayment = useRecords('patentPayment');
  const manualPayment = useRecords('manualPayment');
  const reference = useReference();
  const today = useToday();
  return useMemo(() => {
    const lists = { user, document, step, trip, patentPayment, manualPayment };
    return factsFromRecords((kind) => lists[kind], reference, today);
  }, [user, document, step, trip, patentPayment, manualPayment, reference, today]);
}
