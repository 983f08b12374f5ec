import PageViewerScreen from './PageViewerScreen';

export default {
  routes: [{ name: 'PageViewer', path: 'pages/:pageId', titleKey: 'pages.title', screen: PageViewerScreen }],
};
