import ShowDocumentsScreen from './ShowDocumentsScreen';

export default {
  routes: [{ name: 'ShowDocuments', path: 'show', titleKey: 'documents.title', screen: ShowDocumentsScreen }],
};
