import { ScrollView } from 'react-native';
import { SCROLLS_BY_KEYS } from './screenReader';

export function Scroller(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...SCROLLS_BY_KEYS} {...props} />;
}
