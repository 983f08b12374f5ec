import { fontsOf } from './fonts';
import { paperOf, printoutHtml } from './printout';

const FRAME_ID = 'printout';

/** Opens the browser's print dialog on a hidden frame. expo-print's web build would print the app's page. */
export async function print(printout) {
  await discardPrintouts();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    tabIndex: -1,
    ariaHidden: 'true',
    // The app's own copies of the fonts, which the service worker keeps for use offline.
    srcdoc: printoutHtml(printout, { paper: paperOf(printout.size), fonts: fontsOf(printout) }),
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await Promise.all([...frame.contentDocument.fonts].map((font) => font.load()));

  // The browser names the PDF after the outer page.
  const appTitle = document.title;
  document.title = printout.title;
  frame.contentWindow.print();
  document.title = appTitle;
  return true;
}

/** Not part of `print`: a phone's browser goes on reading the frame while its dialog is open. */
export async function discardPrintouts() {
  document.getElementById(FRAME_ID)?.remove();
}
