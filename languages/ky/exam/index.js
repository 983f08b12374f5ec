import clips from './clips.json';
import course from './course.json';
import history from './history.json';
import language from './language.json';
import law from './law.json';
import lessons from './lessons.json';
import words from './words.json';

export default { items: { ...language, ...history, ...law }, clips, words, lessons, course };
