import bold from '../../assets/fonts/NotoSans-Bold.ttf';
import regular from '../../assets/fonts/NotoSans-Regular.ttf';
import { fontFamilies } from './metrics';

export function loadFonts() {
  document.fonts.add(new FontFace(fontFamilies.regular, `url(${regular})`, { display: 'swap' }));
  document.fonts.add(new FontFace(fontFamilies.bold, `url(${bold})`, { display: 'swap' }));
}
