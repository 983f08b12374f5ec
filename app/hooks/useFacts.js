export { useSituation as useFacts } from './useSituation';
