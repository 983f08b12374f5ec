import { later } from '../later';
import DocumentsScreen from './DocumentsScreen';

export default {
  routes: [
    { name: 'Documents', path: 'documents', screen: DocumentsScreen },
    {
      name: 'DocumentEdit',
      path: 'documents/:type',
      titleKey: 'documents.edit.title',
      screen: later('DocumentEditScreen'),
    },
    { name: 'Conflicts', path: 'versions', titleKey: 'conflicts.title', screen: later('ConflictsScreen') },
    { name: 'Trash', path: 'trash', titleKey: 'documents.trash.title', screen: later('TrashScreen') },
  ],
};
