import { CLIP_FILES } from './audio';
import { PACK_FILES as COURSE_PACKS } from './packs/sounds';
import COURSE_INDEX from './packs/sounds-index.json';
import { PACK_FILES as WORD_PACKS } from './packs/words';
import WORD_INDEX from './packs/words-index.json';

const inPack = (files, place) => place && { file: files[place[0]], range: place.slice(1) };

/** `{file, range}` for a clip's id, a word of the deck or a sound of the course; otherwise undefined. */
export function findSound(name) {
  if (CLIP_FILES[name]) return { file: CLIP_FILES[name] };
  return inPack(WORD_PACKS, WORD_INDEX[name]) ?? inPack(COURSE_PACKS, COURSE_INDEX[name]);
}
