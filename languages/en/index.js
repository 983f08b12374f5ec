export default {
  code: 'en',
  place: 6,
  name: 'English',
  greeting: 'Hello',
  englishName: 'English',
  readsCyrillic: false,
  loadScreens: () => import('./screens/index.js'),
  loadExam: () => import('./exam/index.js'),
  loadAssistant: () => import('./assistant/index.js'),
};
