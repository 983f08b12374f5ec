import StayScreen from './StayScreen';

export default { routes: [{ name: 'Stay', path: 'stay', titleKey: 'stay.title', screen: StayScreen }] };
