import { later } from '../later';

export default {
  routes: [
    { name: 'Settings', path: 'settings', titleKey: 'settings.title', screen: later('SettingsScreen') },
  ],
};
