import { later } from '../later';

export default {
  routes: [
    { name: 'PageViewer', path: 'pages/:pageId', titleKey: 'pages.title', screen: later('PageViewerScreen') },
  ],
};
