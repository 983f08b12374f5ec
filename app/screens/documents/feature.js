import DocumentEditScreen from './DocumentEditScreen';
import DocumentsScreen from './DocumentsScreen';

export default {
  routes: [
    { name: 'Documents', path: 'documents', screen: DocumentsScreen },
    {
      name: 'DocumentEdit',
      path: 'documents/:type',
      titleKey: 'documents.edit.title',
      screen: DocumentEditScreen,
    },
  ],
};
