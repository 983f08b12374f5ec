export default {
  code: 'ky',
  place: 4,
  name: 'Кыргызча',
  greeting: 'Саламатсызбы',
  englishName: 'Kyrgyz',
  readsCyrillic: true,
  loadScreens: () => import('./screens/index.js'),
  loadExam: () => import('./exam/index.js'),
  loadAssistant: () => import('./assistant/index.js'),
};
