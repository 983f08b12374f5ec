import { later } from '../later';

export default {
  routes: [
    { name: 'Changes', path: 'changes', titleKey: 'changes.title', screen: later('ChangesScreen') },
    { name: 'Change', path: 'changes/:name', titleKey: 'changes.title', screen: later('ChangeScreen') },
  ],
};
