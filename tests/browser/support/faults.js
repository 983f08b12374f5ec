import { readdirSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';

const TEXT_FILES = readdirSync(new URL('../../../languages/en/screens', import.meta.url)).map(
  (name) => name.split('.')[0],
);
const RAW_TEXT = new RegExp(`\\b(${TEXT_FILES.join('|')})\\.\\w[\\w.]*|{{|\\bundefined\\b|\\bNaN\\b`, 'g');

/** Runs in the page. Gives its words, and whatever sticks out of the screen or of its own box. */
function readScreen() {
  const LEAST_SCROLLING_HEIGHT = 100;
  const top = [...document.querySelectorAll('[aria-modal]')].pop() ?? document.body;
  const shown = [...top.querySelectorAll('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden="true"], svg'),
  );
  const scrolls = (element) =>
    element.scrollHeight > element.clientHeight + 1 && getComputedStyle(element).overflowY === 'auto';
  const scrollers = shown.filter(scrolls);
  const hasText = ({ childNodes }) =>
    [...childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());

  function faultOf(element) {
    const { left, right, bottom } = element.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) return 'off the side';
    if (element.scrollWidth > element.clientWidth + 2) return 'too wide for its box';
    if (element.scrollHeight > element.clientHeight + 8) return 'too tall for its box';
    const canBeReached =
      scrollers.some((scroller) => scroller.contains(element)) || document.body.scrollHeight > innerHeight;
    return bottom > innerHeight + 1 && !canBeReached && 'below the screen';
  }

  const misplaced = shown
    .filter((element) => hasText(element) && faultOf(element))
    .map((element) => `${faultOf(element)}: ${element.textContent}`);
  const squeezed = scrollers
    .filter(({ clientHeight }) => clientHeight < LEAST_SCROLLING_HEIGHT)
    .map(({ clientHeight }) => `only ${clientHeight} px are left to scroll in`);
  return {
    words: [top.innerText, ...shown.map(({ ariaLabel }) => ariaLabel)].join('\n'),
    language: document.documentElement.lang,
    faults: [
      ...misplaced,
      ...squeezed,
      ...(top.contains(document.activeElement) ? [] : ['the focus is outside the dialog']),
    ],
  };
}

async function faultsNow(page, language) {
  // What lies below the fold is drawn when the browser has time.
  await page.evaluate(() =>
    document.fonts.ready.then(
      () => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 2000 })),
    ),
  );
  const screen = await page.evaluate(readScreen);
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations, passes } = await axe.analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes: [{ html, failureSummary }] }) => `${id}: ${failureSummary} ${html}`),
    ...(passes.some(({ id }) => id === 'color-contrast') ? [] : ['axe could judge no contrast']),
    ...(screen.words.match(RAW_TEXT) ?? []).map((text) => `not a text: ${text}`),
    ...(screen.language === language ? [] : [`marked as ${screen.language}`]),
    ...screen.faults,
  ];
}

/** What keeps someone from using the screen that `page` shows, a line for each fault. */
export async function faultsOn(page, language, looks = 3) {
  const faults = await faultsNow(page, language);
  if (faults.length === 0 || looks === 1) return faults;
  // A pressed button and a fading message are pale for a moment.
  await page.waitForTimeout(600);
  return faultsOn(page, language, looks - 1);
}

/** Doubles the browser's own text size, as its settings would. */
export async function enlargeText(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
}
