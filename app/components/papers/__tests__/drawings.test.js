import { DOCUMENT_SPECS, specOf } from '../../../../domain/documents/index.js';
import english from '../../../../languages/en/screens/documents.json';
import { paperHues } from '../../../theme/palette';
import { sideWith } from '../drawings';

const PAPERS = Object.entries(DOCUMENT_SPECS).flatMap(([type, { kinds }]) =>
  [undefined, ...Object.keys(kinds)].map((kind) => [kind ?? type, specOf({ type, fields: { kind } })]),
);

test.each(PAPERS)(
  '%s has a colour, and each of its places has fields, a mark and a text',
  (_, { look, places, fields }) => {
    expect(paperHues).toHaveProperty(look.hue);
    for (const [place, names] of Object.entries(places)) {
      expect(fields.map(({ name }) => name)).toEqual(expect.arrayContaining(names));
      expect(sideWith(look.drawing, place).mark).toHaveLength(4);
      expect(english.places).toHaveProperty(place);
    }
  },
);
