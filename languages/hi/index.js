export default {
  code: 'hi',
  place: 5,
  name: 'हिन्दी',
  greeting: 'नमस्ते',
  englishName: 'Hindi',
  readsCyrillic: false,
  loadScreens: () => import('./screens/index.js'),
  loadExam: () => import('./exam/index.js'),
  loadAssistant: () => import('./assistant/index.js'),
};
