import { median } from '../mrz/numbers.js';
import { findMarks, heightOf } from '../printed/marks.js';

// Forms have a box for each character, and no model reads through the boxes. So they are found as holes in
// the ink, and what stands in them is set side by side as ordinary text.

const HEIGHTS = { least: 14, most: 80 };
// Ink this dark is a wall. A faint box needs the first, and a character that blur has joined to its box the last.
const WALLS = [24, 50, 90];
// Fewer are letters such as О, or ticks.
const [LEAST_BOXES, LEAST_LETTERS] = [12, 7];
// In widths of a hole. The holes of a row of zeros are further apart.
const WIDEST_PITCH = 1.55;

const widthOf = ({ left, right }) => right - left;
const middleOf = ({ top, bottom }) => (top + bottom) / 2;
const isLevel = (a, b) => Math.abs(middleOf(a) - middleOf(b)) < heightOf(a) / 3;

function fainterThan(data, wall) {
  const isFainter = new Uint8Array(data.length);
  for (let at = 0; at < data.length; at += 1) isFainter[at] = (data[at] - wall) >>> 31;
  return isFainter;
}

function findHoles(ink, wall) {
  const { width, data } = ink;
  return findMarks({ ...ink, data: fainterThan(data, wall) }, HEIGHTS).filter((hole) => {
    const { left, right, top, bottom, area } = hole;
    const shape = widthOf(hole) / heightOf(hole);
    if (shape < 0.45 || shape > 1.35 || area < widthOf(hole) * heightOf(hole) * 0.3) return false;
    // A box has level walls, and is as wide just inside them as anywhere. A nought or a mesh of guilloche is not.
    const shareInked = (y) =>
      data.subarray(y * width + left, y * width + right).filter((value) => value >= wall).length /
      widthOf(hole);
    const isWall = (y, inwards) =>
      shareInked(y) > 0.7 && Math.min(shareInked(y + 2 * inwards), shareInked(y + 3 * inwards)) < 0.3;
    return isWall(top - 1, 1) && isWall(bottom, -1);
  });
}

function findBoxes(ink) {
  const boxes = [];
  for (const wall of WALLS) {
    const isNew = (hole) =>
      !boxes.some(
        (box) =>
          hole.left < box.right && hole.right > box.left && hole.top < box.bottom && hole.bottom > box.top,
      );
    boxes.push(...findHoles(ink, wall).filter(isNew));
    if (boxes.length < LEAST_BOXES) return [];
  }
  const [width, height] = [widthOf, heightOf].map((measure) => median(boxes.map(measure)));
  if (width < 0.55 * height) return [];
  const alike = boxes.filter(
    (box) => Math.abs(heightOf(box) / height - 1) < 0.25 && Math.abs(widthOf(box) / width - 1) < 0.3,
  );
  return alike.sort((a, b) => a.left - b.left);
}

/** Boxes that stand side by side. One that was not found between two others is filled in. */
function groupBoxes(boxes) {
  const stepOf = (a, b) => (b.left + b.right - a.left - a.right) / 2;
  const pitch = median(
    boxes.flatMap((box, at) => {
      const next = boxes.find((other, index) => index > at && isLevel(box, other));
      return next && stepOf(box, next) < widthOf(box) * WIDEST_PITCH ? stepOf(box, next) : [];
    }),
  );
  const groups = [];
  for (const box of boxes) {
    const stepsTo = (group) => stepOf(group[group.length - 1], box) / pitch;
    const group = groups.find(
      (each) =>
        isLevel(each[each.length - 1], box) && (stepsTo(each) < 1.3 || Math.abs(stepsTo(each) - 2) < 0.08),
    );
    if (!group) groups.push([box]);
    else if (stepsTo(group) < 1.3) group.push(box);
    else
      group.push({ ...box, left: Math.round(box.left - pitch), right: Math.round(box.right - pitch) }, box);
  }
  return groups.filter((group) => group.length >= 4).flat().length >= LEAST_BOXES ? groups : [];
}

/** The bounds of the ink in a box that is over `least`, or null. */
function characterIn({ width, data }, box, least) {
  const found = { left: Infinity, right: 0, top: Infinity, bottom: 0, darkness: 0, box };
  for (let y = box.top + 1; y < box.bottom - 1; y += 1) {
    for (let x = box.left + 1; x < box.right - 1; x += 1) {
      if (data[y * width + x] <= least) continue;
      found.left = Math.min(found.left, x);
      found.right = Math.max(found.right, x + 1);
      found.top = Math.min(found.top, y);
      found.bottom = y + 1;
      found.darkness = Math.max(found.darkness, data[y * width + x]);
    }
  }
  return found.darkness > 0 ? found : null;
}

/** Characters closed up on an ink map of their own: `{ink, line}`. An empty box, null, is a space. */
function closeUp(ink, characters) {
  const written = characters.filter(Boolean);
  const capital = median(written.map(heightOf));
  const [width, height] = [(characters.length + 2) * 2, 2].map((boxes) => boxes * heightOf(written[0].box));
  const data = new Uint8Array(width * height);
  const shiftOf = ({ box }) => Math.round(height / 2 - middleOf(box));
  let x = capital;
  for (const character of characters) {
    const advance = character ? Math.max(widthOf(character) + capital * 0.12, capital * 0.72) : capital * 0.8;
    if (character) {
      const { left, right, top, bottom } = character;
      const to = shiftOf(character) * width + Math.round(x + (advance - widthOf(character)) / 2) - 1;
      for (let y = top - 1; y <= bottom; y += 1) {
        data.set(ink.data.subarray(y * ink.width + left - 1, y * ink.width + right + 1), to + y * width);
      }
    }
    x += advance;
  }
  const baseline = median(written.map((character) => character.bottom + shiftOf(character)));
  const darkness = median(written.map((character) => character.darkness));
  return {
    ink: { width, height, data },
    line: { left: capital, width: x - capital, slope: 0, baseline, height: capital, darkness },
  };
}

/** A group's characters from the first to the last, with null for an empty box. */
function charactersIn(ink, group, faintest) {
  const all = group.map((box) => {
    const core = characterIn(ink, box, faintest);
    return core && characterIn(ink, box, core.darkness * 0.35);
  });
  const letters = all.filter(
    (character) => character && heightOf(character) > heightOf(character.box) * 0.25,
  );
  return letters.length > 0 ? all.slice(all.indexOf(letters[0]), all.indexOf(letters.pop()) + 1) : [];
}

/** One or two characters alone are misread, so they are led by the year in their row, or else by themselves. */
function leadFor(characters, groups) {
  if (characters.length > 2) return [];
  const [{ box }] = characters;
  const isYear = (other) =>
    other.length === 4 && other.every(Boolean) && other[0].left > box.left && isLevel(box, other[0].box);
  return groups.find(isYear) ?? characters;
}

function writingOf(ink, characters, lead) {
  const [first, last] = [characters[0].box, characters[characters.length - 1].box];
  return {
    ...closeUp(ink, [...lead, ...characters]),
    box: { x: first.left, y: first.top, width: last.right - first.left, height: heightOf(first) },
    count: characters.filter(Boolean).length,
    leadCount: lead.length,
  };
}

/** Erases a form's boxes from the ink map. Gives each written group as `{ink, line, box, count, leadCount}`, `box` being its place. */
export function takeBoxes(ink) {
  const groups = groupBoxes(findBoxes(ink));
  const darkest = Math.max(...groups.flat().map((box) => characterIn(ink, box, 0)?.darkness ?? 0));
  const written = groups
    .map((group) => charactersIn(ink, group, Math.max(50, darkest * 0.3)))
    .filter(({ length }) => length > 0);
  // Rows of noughts have nothing written in them, or a dot at most. Taking them out would change a sum.
  const isLetter = (character) =>
    character &&
    heightOf(character) > heightOf(character.box) * 0.33 &&
    heightOf(character) < heightOf(character.box) - 2;
  if (
    written
      .filter(({ length }) => length > 1)
      .flat()
      .filter(isLetter).length < LEAST_LETTERS
  )
    return [];
  const writings = written.map((characters) => writingOf(ink, characters, leadFor(characters, written)));
  for (const box of groups.flat()) {
    const wall = Math.ceil(heightOf(box) * 0.1) + 3;
    for (let y = Math.max(0, box.top - wall); y < box.bottom + wall; y += 1) {
      ink.data.fill(0, y * ink.width + Math.max(0, box.left - wall), y * ink.width + box.right + wall);
    }
  }
  return writings;
}
