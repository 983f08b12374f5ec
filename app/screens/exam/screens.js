export { AlphabetScreen } from './AlphabetScreen';
export { PastAttempts } from './PastAttempts';
export { LessonsScreen } from './LessonsScreen';
export { MockScreen } from './mock/MockScreen';
export { MockTimeout } from './mock/MockTimeout';
export { ExamScreen } from './overview/ExamScreen';
export { PracticeScreen } from './practice/PracticeScreen';
