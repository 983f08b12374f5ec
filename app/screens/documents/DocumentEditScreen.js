import { DOCUMENT_TYPES } from '../../../domain/documents/index.js';
import { useLocalValue } from '../../hooks/records/useLocalValue';
import { EditionPicker } from './EditionPicker';
import { NoSuchDocument } from './NoSuchDocument';

/** `{type}` opens the paper in use, `id` a given one or, as `new`, a further one, and `focus` a field. `renew` starts its next edition. */
export default function DocumentEditScreen({ route }) {
  const { type, id, focus, renew } = route.params ?? {};
  // A confirmed scan starts the editor afresh, so that what it held can't be saved over the scan.
  const [scannedAt] = useLocalValue(`scannedAt:${type}`);
  if (!DOCUMENT_TYPES.includes(type)) return <NoSuchDocument />;
  return <EditionPicker key={`${type} ${id} ${scannedAt}`} askedId={id} {...{ type, focus, renew }} />;
}
