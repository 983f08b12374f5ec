import { later } from '../later';

export default {
  routes: [{ name: 'Share', path: 'share', titleKey: 'share.title', screen: later('ShareScreen') }],
};
