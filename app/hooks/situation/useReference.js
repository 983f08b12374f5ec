import { useObserved } from '../useObserved';
import { useServices } from '../useServices';

export const useReference = () => useObserved(useServices().reference);
