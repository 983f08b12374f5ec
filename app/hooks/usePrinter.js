import { useEffect } from 'react';
import { discardPrintouts, print } from '../services/printing/printer';
import { codedError } from '../utils/codedError';

const printOrExplain = (printout) =>
  print(printout).catch((cause) => {
    throw codedError('printFailed', { cause });
  });

/**
 * `print({title, body, css, lang, size})`, where `body` comes from the `html` tag and holds its images as
 * data URIs, and `size` is 'A4' or `{widthMm, heightMm}`. What was printed is erased when the screen closes.
 */
export function usePrinter() {
  useEffect(() => () => void discardPrintouts(), []);
  return printOrExplain;
}
