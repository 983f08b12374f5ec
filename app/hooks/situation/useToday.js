import { useObserved } from '../useObserved';
import { useServices } from '../useServices';

export const useToday = () => useObserved(useServices().today);
