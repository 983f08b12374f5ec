import slot01 from './bank/slot-01.json';
import slot02 from './bank/slot-02.json';
import slot03 from './bank/slot-03.json';
import slot04 from './bank/slot-04.json';
import slot05 from './bank/slot-05.json';
import slot06 from './bank/slot-06.json';
import slot07 from './bank/slot-07.json';
import slot08 from './bank/slot-08.json';
import slot09 from './bank/slot-09.json';
import slot10 from './bank/slot-10.json';
import slot11 from './bank/slot-11.json';
import slot12 from './bank/slot-12.json';
import slot13 from './bank/slot-13.json';
import slot14 from './bank/slot-14.json';
import slot15 from './bank/slot-15.json';
import slot16 from './bank/slot-16.json';
import slot17 from './bank/slot-17.json';
import slot18 from './bank/slot-18.json';
import slot19 from './bank/slot-19.json';
import slot20 from './bank/slot-20.json';
import slot21 from './bank/slot-21.json';
import slot22 from './bank/slot-22.json';
import clips from './clips.json';

export { default as ALPHABET } from './alphabet.json';
export { default as DRILLS } from './drills.json';
export { default as FACTS } from './facts.json';
export { default as LESSONS } from './lessons.json';
export { default as PICTURES } from './pictures.json';
export { default as DECK } from './words/deck.json';

export const ITEMS = [
  slot01,
  slot02,
  slot03,
  slot04,
  slot05,
  slot06,
  slot07,
  slot08,
  slot09,
  slot10,
  slot11,
  slot12,
  slot13,
  slot14,
  slot15,
  slot16,
  slot17,
  slot18,
  slot19,
  slot20,
  slot21,
  slot22,
].flat();
export const CLIP_LINES = Object.fromEntries(clips.map(({ id, lines }) => [id, lines]));
