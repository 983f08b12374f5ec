import { later } from '../later';

export default {
  routes: [
    { name: 'Forms', path: 'forms', titleKey: 'forms.title', screen: later('FormsScreen') },
    { name: 'Form', path: 'forms/:template', titleKey: 'forms.preview', screen: later('FormScreen') },
    {
      name: 'FormAnswers',
      path: 'forms/:template/answers',
      titleKey: 'forms.answers',
      screen: later('FormAnswersScreen'),
    },
  ],
};
