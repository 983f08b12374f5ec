import { PDFDocument } from '@napi-rs/canvas';
import sharp from 'sharp';
import { addDays, addMonths } from '../../../../domain/calendar/index.js';
import { drawSecurityPaper, drawSheet, drawSpecimenMark } from '../artwork.js';
import { chooseConditions } from '../conditions.js';
import { aimCamera, photograph } from '../photograph.js';
import { createRandom } from '../random.js';
import * as arrival from './arrival.js';
import * as letters from './letters.js';
import * as permits from './permits.js';
import * as receipts from './receipts.js';
import { chooseTableTop } from './tableTops.js';
import { inventWorker } from './worker.js';

// Each gives a paper: `{type, side, fields}` as its truth, and `{width, height, draw}` in millimetres.
const LAYOUTS = { ...permits, ...arrival, ...letters, ...receipts };
export const LAYOUT_NAMES = Object.keys(LAYOUTS);

const PILE = ['patentFront', 'patentBack', 'migrationCard', 'registrationFront', 'insurance', 'contract'];
const RECEIPTS = ['receiptPdf', 'receiptScreenshot', 'receiptTillRoll'];
const POINTS_PER_MM = 72 / 25.4;
const [SCREEN_WIDTH, SHEET_SIDE] = [1080, 1700];

function paint(pen, random, { width, height, hue, colour = '#f6f5f0', draw }) {
  pen.fillStyle = colour;
  pen.fillRect(0, 0, width, height);
  if (hue !== undefined) drawSecurityPaper(pen, random, { width, height, hue });
  drawSpecimenMark(pen, { x: width * 0.25, y: height * 0.65, size: width / 9, opacity: 0.12 });
  draw(pen);
}

function asPdf(random, paper) {
  const pdf = new PDFDocument();
  const pen = pdf.beginPage(paper.width * POINTS_PER_MM, paper.height * POINTS_PER_MM);
  pen.scale(POINTS_PER_MM, POINTS_PER_MM);
  paint(pen, random, paper);
  pdf.endPage();
  return { buffer: pdf.close(), extension: 'pdf', mimeType: 'application/pdf' };
}

const sheetOf = (random, paper, pixelsPerMm) =>
  drawSheet({ radius: 0, ...paper, pixelsPerMm }, (pen) => paint(pen, random, paper));

async function asScreenshot(random, paper) {
  const { data, width, height } = sheetOf(random, paper, SCREEN_WIDTH / paper.width);
  const buffer = await sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
  return { buffer, extension: 'png', mimeType: 'image/png' };
}

async function asPhoto(random, paper, { quality = 'fair', width = 1600, flaw = null, blur, rotation }) {
  const sheet = sheetOf(random, paper, SHEET_SIDE / Math.max(paper.width, paper.height));
  const aspect = sheet.height / sheet.width;
  const usual = chooseConditions(random.fork(), { quality, width, flaw, blur, rotation });
  const lean = { x: (2 * usual.lean.x) / Math.max(1, aspect), y: (2 * usual.lean.y) / Math.max(1, aspect) };
  const conditions = { ...usual, lean, curl: usual.curl / 2, isUpright: aspect > 1 };
  const view = aimCamera(aspect, conditions);
  const tableTop = chooseTableTop(random.fork(), view);
  const buffer = await photograph(random, sheet, conditions, tableTop.paint);
  return {
    buffer,
    extension: 'jpg',
    mimeType: 'image/jpeg',
    corners: view.corners,
    conditions: { ...conditions, tableTop: tableTop.name },
  };
}

async function fileOf(random, name, paper, options) {
  const make = { pdf: asPdf, screenshot: asScreenshot }[paper.medium] ?? asPhoto;
  const { buffer, extension, mimeType, corners = null, conditions } = await make(random, paper, options);
  const { type, side = null, fields } = paper;
  return {
    name: `${name}.${extension}`,
    mimeType,
    buffer,
    truth: { type, side, fields, corners, conditions },
  };
}

/**
 * A photo, screenshot or PDF of an invented worker's paper: `{name, mimeType, buffer, truth}`.
 * Seeds take the layouts in turn, unless `layout` names one. The other options are those of `generatePage`.
 */
export function generatePaper({
  seed,
  layout = LAYOUT_NAMES[seed % LAYOUT_NAMES.length],
  worker,
  payment,
  ...options
}) {
  if (!LAYOUT_NAMES.includes(layout))
    throw new RangeError(`layout must be one of ${LAYOUT_NAMES.join(', ')}`);
  const random = createRandom(seed);
  const purpose = random.pick(['work', 'work', 'private', 'study']);
  const paper = LAYOUTS[layout](random.fork(), inventWorker(random.fork(), { purpose, ...worker }), payment);
  return fileOf(random, `${layout}-${seed}`, paper, options);
}

/**
 * One patent holder's five papers (six sides) and receipts: `{worker, files}`. `worker` replaces invented
 * values. `receipts` is `[{paidOn, amountMinor}]`, by default seven months at Moscow's rate.
 */
export async function generatePile({ seed, worker: given, receipts: payments, ...options }) {
  const random = createRandom(seed);
  const worker = inventWorker(random.fork(), { region: '77', ...given });
  const monthly = Array.from({ length: 7 }, (_, month) => ({
    paidOn: addDays(addMonths(worker.patentIssueDate, month), month > 0 ? -5 : 0),
    amountMinor: 1_000_000,
  }));
  const wanted = [
    ...PILE.map((layout) => [layout]),
    ...(payments ?? monthly).map((payment, at) => [RECEIPTS[at % RECEIPTS.length], payment]),
  ];
  const files = [];
  for (const [layout, payment] of wanted) {
    const paper = LAYOUTS[layout](random.fork(), worker, payment);
    files.push(await fileOf(random.fork(), `${files.length + 1}-${layout}`, paper, options));
  }
  return { worker, files };
}
