import { later } from '../later';

export default {
  routes: [
    { name: 'Photo', path: 'photo', titleKey: 'photo.title', screen: later('PortraitScreen') },
    { name: 'PhotoCamera', path: 'photo/new', titleKey: 'photo.title', screen: later('NewPortraitScreen') },
  ],
};
