import { later } from '../later';

export default { routes: [{ name: 'More', path: 'more', screen: later('MoreScreen') }] };
