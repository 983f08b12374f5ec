export default {
  code: 'uz',
  place: 2,
  name: 'Oʻzbekcha',
  greeting: 'Assalomu alaykum',
  englishName: 'Uzbek, in Latin letters',
  readsCyrillic: false,
  loadScreens: () => import('./screens/index.js'),
  loadExam: () => import('./exam/index.js'),
  loadAssistant: () => import('./assistant/index.js'),
};
