import { cacheDirectory, deleteAsync, moveAsync } from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { readBundled } from '../../utils/readBundled';
import { sendFile } from '../platform/fileDestinations';
import { fontsOf } from './fonts';
import { paperOf, printoutHtml } from './printout';

// Where expo-print writes on both systems.
const FOLDER = `${cacheDirectory}Print/`;
// Android loads the page as a base64 address of at most 20 MiB, and never answers for a longer one.
const MAX_CHARACTERS = 15_000_000;

const points = (millimetres) => Math.round((millimetres * 72) / 25.4);
const inlined = async (font) => ({ ...font, url: `data:font/ttf;base64,${await readBundled(font.url)}` });

/** The recipient sees the file's name. 60 letters stay under a file system's 255 bytes in any script. */
function fileName(title) {
  const letters = [...title.replace(/[\s/\\:*?"<>|%#.]+/g, ' ').trim()];
  return `${encodeURIComponent(letters.slice(0, 60).join('') || 'document')}.pdf`;
}

/** iOS takes margins from expo-print's options, Android from the page's own style. */
function marginsFor(paper) {
  if (Platform.OS !== 'ios') return { styled: paper };
  const margin = points(paper.marginMm);
  return {
    styled: { ...paper, marginMm: 0 },
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

/** Makes a PDF and sends it to a folder, a printer or another app. */
export async function print(printout, destination) {
  const paper = paperOf(printout.size);
  const { styled, margins } = marginsFor(paper);
  const fonts = await Promise.all(fontsOf(printout).map(inlined));
  const html = printoutHtml(printout, { paper: styled, fonts });
  if (html.length > MAX_CHARACTERS) throw new Error('The printout is too long');
  const { uri } = await printToFileAsync({
    html,
    width: points(paper.widthMm),
    height: points(paper.heightMm),
    margins,
    // Android would otherwise scale the text by the phone's font setting.
    textZoom: 100,
  });
  const named = FOLDER + fileName(printout.title);
  await moveAsync({ from: uri, to: named });
  const shareOptions = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: printout.title };
  return Boolean(await sendFile(named, destination, shareOptions));
}

/** Not part of `print`: on Android the chosen app may read the file after the share sheet has closed. */
export function discardPrintouts() {
  return deleteAsync(FOLDER, { idempotent: true });
}
