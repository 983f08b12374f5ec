export { useColors } from '../theme/useColors';
