// The screens that start-up does not wait for.
export { default as DocumentsPdfScreen } from './backup/DocumentsPdfScreen';
export { default as ExportScreen } from './backup/ExportScreen';
export { default as ImportScreen } from './backup/ImportScreen';
export { default as PinScreen } from './lock/PinScreen';
export { default as PageViewerScreen } from './pages/PageViewerScreen';
export { default as ShowDocumentsScreen } from './show/ShowDocumentsScreen';
export { default as StayScreen } from './stay/StayScreen';
export { ShareScreen } from './share/ShareScreen';
export { default as DocumentEditScreen } from './documents/DocumentEditScreen';
export { default as TrashScreen } from './documents/TrashScreen';
export { default as FormsScreen } from './forms/FormsScreen';
export { default as FormScreen } from './forms/FormScreen';
export { default as FormAnswersScreen } from './forms/FormAnswersScreen';
export { default as PortraitScreen } from './photo/PortraitScreen';
export { default as NewPortraitScreen } from './photo/NewPortraitScreen';
export { default as CvScreen } from './cv/CvScreen';
export { default as CvPreviewScreen } from './cv/CvPreviewScreen';
export { AssistantScreen } from './assistant/AssistantScreen';
