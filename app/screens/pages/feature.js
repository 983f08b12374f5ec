import { usePhotoRecovery } from '../../hooks/usePhotoRecovery';
import { later } from '../later';

function PhotoRecovery() {
  usePhotoRecovery();
  return null;
}

export default {
  routes: [
    { name: 'PageViewer', path: 'pages/:pageId', titleKey: 'pages.title', screen: later('PageViewerScreen') },
  ],
  Companion: PhotoRecovery,
};
