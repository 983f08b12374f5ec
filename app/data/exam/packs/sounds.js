/* global require */
// Written by scripts/make-exam-audio.js: Metro bundles only the assets that a literal require() names.
export const PACK_FILES = [
  require('../../../../assets/exam/audio/sounds-0.mp3'),
  require('../../../../assets/exam/audio/sounds-1.mp3'),
  require('../../../../assets/exam/audio/sounds-2.mp3'),
  require('../../../../assets/exam/audio/sounds-3.mp3'),
  require('../../../../assets/exam/audio/sounds-4.mp3'),
  require('../../../../assets/exam/audio/sounds-5.mp3'),
];
