import HomeOverview from './HomeOverview';

export default { routes: [{ name: 'Home', path: '', titleKey: 'common.tabs.Home', screen: HomeOverview }] };
