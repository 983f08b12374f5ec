import { PAPER_TYPES } from '../../../domain/documents/index.js';
import { EditionPicker } from './EditionPicker';
import { NoSuchDocument } from './NoSuchDocument';

/** `{type}` opens the paper in use, `id` a given one or, as `new`, a further one, and `focus` a field. */
export default function DocumentEditScreen({ route }) {
  const { type, id, focus } = route.params ?? {};
  if (!PAPER_TYPES.includes(type)) return <NoSuchDocument />;
  return <EditionPicker key={`${type} ${id}`} askedId={id} {...{ type, focus }} />;
}
