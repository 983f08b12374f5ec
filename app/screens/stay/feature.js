import { later } from '../later';

export default {
  routes: [{ name: 'Stay', path: 'stay', titleKey: 'stay.title', screen: later('StayScreen') }],
};
