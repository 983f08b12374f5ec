import { useObserved } from '../useObserved';
import { useServices } from '../useServices';

export function useSettings() {
  const { settings } = useServices();
  return [useObserved(settings), settings.update];
}
