import { later } from '../later';

export default {
  routes: [
    { name: 'Cv', path: 'cv', titleKey: 'cv.title', screen: later('CvScreen') },
    { name: 'CvPreview', path: 'cv/preview', titleKey: 'forms.preview', screen: later('CvPreviewScreen') },
  ],
};
