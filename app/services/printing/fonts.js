import captionsBold from '../../../assets/fonts/captions/Tinos-Bold.ttf';
import captions from '../../../assets/fonts/captions/Tinos-Regular.ttf';
import bold from '../../../assets/fonts/NotoSans-Bold.ttf';
import regular from '../../../assets/fonts/NotoSans-Regular.ttf';

const faces = (family, regularFile, boldFile) => [
  { family, weight: 400, url: regularFile },
  { family, weight: 700, url: boldFile },
];

/** The bundled fonts of a printout. An official blank's captions need the widths of Times, which Android lacks. */
export const fontsOf = ({ hasCaptions }) => [
  ...faces('Printout', regular, bold),
  ...(hasCaptions ? faces('Captions', captions, captionsBold) : []),
];
