import { later } from '../later';

export default {
  routes: [
    {
      name: 'ShowDocuments',
      path: 'show',
      titleKey: 'documents.title',
      screen: later('ShowDocumentsScreen'),
    },
  ],
};
