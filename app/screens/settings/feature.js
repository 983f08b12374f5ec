import SettingsScreen from './SettingsScreen';

export default {
  routes: [{ name: 'Settings', path: 'settings', titleKey: 'settings.title', screen: SettingsScreen }],
};
