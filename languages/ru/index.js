export default {
  code: 'ru',
  place: 1,
  name: 'Русский',
  greeting: 'Здравствуйте',
  englishName: 'Russian',
  readsCyrillic: true,
  loadScreens: () => import('./screens/index.js'),
  loadExam: () => import('./exam/index.js'),
  loadAssistant: () => import('./assistant/index.js'),
};
