export default {
  code: 'tg',
  place: 3,
  name: 'Тоҷикӣ',
  greeting: 'Салом',
  englishName: 'Tajik',
  readsCyrillic: true,
  loadScreens: () => import('./screens/index.js'),
  loadExam: () => import('./exam/index.js'),
  loadAssistant: () => import('./assistant/index.js'),
};
