// The screens that start-up does not wait for.
export { default as PinScreen } from './lock/PinScreen';
export { default as PageViewerScreen } from './pages/PageViewerScreen';
export { default as ShowDocumentsScreen } from './show/ShowDocumentsScreen';
export { default as StayScreen } from './stay/StayScreen';
export { ShareScreen } from './share/ShareScreen';
export { default as DocumentEditScreen } from './documents/DocumentEditScreen';
export { default as TrashScreen } from './documents/TrashScreen';
