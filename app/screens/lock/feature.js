import { later } from '../later';

export default {
  routes: [{ name: 'Pin', path: 'settings/pin', titleKey: 'lock.title', screen: later('PinScreen') }],
};
