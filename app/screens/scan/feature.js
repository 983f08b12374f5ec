import { later } from '../later';

export default {
  routes: [{ name: 'Scan', path: 'scan', titleKey: 'scan.title', screen: later('ScanScreen') }],
};
