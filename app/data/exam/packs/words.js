/* global require */
// Written by scripts/make-exam-audio.js: Metro bundles only the assets that a literal require() names.
export const PACK_FILES = [
  require('../../../../assets/exam/audio/words-0.mp3'),
  require('../../../../assets/exam/audio/words-1.mp3'),
  require('../../../../assets/exam/audio/words-2.mp3'),
  require('../../../../assets/exam/audio/words-3.mp3'),
  require('../../../../assets/exam/audio/words-4.mp3'),
  require('../../../../assets/exam/audio/words-5.mp3'),
  require('../../../../assets/exam/audio/words-6.mp3'),
  require('../../../../assets/exam/audio/words-7.mp3'),
  require('../../../../assets/exam/audio/words-8.mp3'),
  require('../../../../assets/exam/audio/words-9.mp3'),
  require('../../../../assets/exam/audio/words-10.mp3'),
  require('../../../../assets/exam/audio/words-11.mp3'),
  require('../../../../assets/exam/audio/words-12.mp3'),
  require('../../../../assets/exam/audio/words-13.mp3'),
  require('../../../../assets/exam/audio/words-14.mp3'),
  require('../../../../assets/exam/audio/words-15.mp3'),
  require('../../../../assets/exam/audio/words-16.mp3'),
  require('../../../../assets/exam/audio/words-17.mp3'),
  require('../../../../assets/exam/audio/words-18.mp3'),
];
