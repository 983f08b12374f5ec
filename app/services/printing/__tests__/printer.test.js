import { renderHook } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { html } from '../../../../domain/html.js';
import { ConfirmContext } from '../../../components/ConfirmProvider';
import { usePrinter } from '../../../hooks/files/usePrinter';
import '../../../i18n';
import { cachedFiles, sharedPdfs } from '../../../testing/printingMock';

const NOTE = { title: 'Резюме: ../A/B?', body: html`<p>${'<img src=x>'}</p>` };
const wrapper = (props) => <ConfirmContext value={async () => 'app'} {...props} />;
const renderPrinter = () => renderHook(usePrinter, { wrapper });

test('shares an A4 PDF with both fonts inside, and erases it when the screen closes', async () => {
  const { result, unmount } = renderPrinter();
  await result.current(NOTE);
  const [pdf] = sharedPdfs;
  expect(decodeURIComponent(pdf.uri)).toBe('file:///cache/Print/Резюме A B.pdf');
  expect(pdf).toMatchObject({ width: 595, height: 842 });
  expect(pdf.html.match(/url\(data:font\/ttf;base64,/g)).toHaveLength(2);
  expect(pdf.html).toContain('<p>&lt;img src=x&gt;</p>');
  // The margin is given once, in the way that this system reads.
  expect([pdf.margins?.left, pdf.html.includes('margin: 15mm')]).toEqual(
    Platform.OS === 'ios' ? [43, false] : [undefined, true],
  );
  expect(cachedFiles()).toHaveLength(1);
  unmount();
  expect(cachedFiles()).toEqual([]);
});

test('prints on paper of another size', async () => {
  await renderPrinter().result.current({ ...NOTE, size: { widthMm: 100, heightMm: 150 } });
  expect(sharedPdfs[0]).toMatchObject({ width: 283, height: 425 });
});

test('names a failure with a code that screens translate', async () => {
  printToFileAsync.mockRejectedValueOnce(new Error('disk full'));
  await expect(renderPrinter().result.current(NOTE)).rejects.toMatchObject({ code: 'printFailed' });
  expect(sharedPdfs).toEqual([]);
});
