import { later } from '../later';

export default {
  routes: [
    { name: 'Assistant', path: 'assistant', titleKey: 'assistant.title', screen: later('AssistantScreen') },
    { name: 'Help', path: 'help', titleKey: 'assistant.help', screen: later('HelpScreen') },
    {
      name: 'HelpArticle',
      path: 'help/:topic',
      titleKey: 'assistant.help',
      screen: later('HelpScreen'),
    },
  ],
};
