import HomeOverview from './HomeOverview';

export default { routes: [{ name: 'Home', path: '', titleKey: 'home.title', screen: HomeOverview }] };
