import { denoised, toGrey } from '../image/grey.js';
import { findCorners } from './corners.js';
import { flatten } from './flatten.js';
import { isBlurred, sampleLetters } from './letters.js';
import { isScreenshot } from './screens.js';
import { turned, turnsToUpright } from './upright.js';

function pageOf(photo, corners, mayTurn) {
  const page = corners && flatten(photo, corners);
  const grey = denoised(toGrey(page ?? photo));
  const letters = sampleLetters(grey);
  const turns = mayTurn ? turnsToUpright(grey, letters) : 0;
  return {
    pixels: turns > 0 ? turned(page ?? photo, turns) : page,
    corners: corners && corners.map((_, at) => corners[(at + 4 - turns) % 4]),
    isBlurred: isBlurred(grey, letters, turns),
  };
}

/**
 * Makes a scanner's page of a photo: `{pixels, corners, isBlurred}`. `corners` go clockwise from the upright
 * paper's top left; `given` ones are used as they are. Where no paper's edge shows they are null, and so
 * is `pixels`, unless the picture had to be turned.
 */
export const scanPage = (picture, given) =>
  pageOf(picture, given ?? (isScreenshot(picture) ? null : findCorners(picture)), !given);
