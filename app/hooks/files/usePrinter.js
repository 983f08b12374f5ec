import { useEffect } from 'react';
import { discardPrintouts, print } from '../../services/printing/printer';
import { codedError } from '../../utils/codedError';
import { useFileDestination } from './useFileDestination';

function explain(cause) {
  throw cause.code === 'notSavedToFolder' ? cause : codedError('printFailed', { cause });
}

/**
 * `print({title, body, css, lang, size})`, where `body` comes from the `html` tag and holds its images as
 * data URIs, and `size` is 'A4' or `{widthMm, heightMm}`. It resolves to false if the worker backed out.
 * What was printed is erased when the screen closes.
 */
export function usePrinter() {
  const chooseDestination = useFileDestination({ isPrintable: true });
  useEffect(() => () => void discardPrintouts(), []);
  return async (printout) => {
    const destination = await chooseDestination();
    return destination && print(printout, destination).catch(explain);
  };
}
