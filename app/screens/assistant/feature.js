import { later } from '../later';

export default {
  routes: [
    { name: 'Assistant', path: 'assistant', titleKey: 'assistant.title', screen: later('AssistantScreen') },
  ],
};
