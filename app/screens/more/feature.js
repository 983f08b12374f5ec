import MoreScreen from './MoreScreen';

export default { routes: [{ name: 'More', path: 'more', screen: MoreScreen }] };
