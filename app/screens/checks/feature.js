import { later } from '../later';

export default {
  routes: [{ name: 'Checks', path: 'checks', titleKey: 'checks.title', screen: later('ChecksScreen') }],
};
