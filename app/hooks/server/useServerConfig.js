import { useObserved } from '../useObserved';
import { useServices } from '../useServices';

export const useServerConfig = () => useObserved(useServices().serverConfig);
