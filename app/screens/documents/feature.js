import { later } from '../later';

export default {
  routes: [
    { name: 'Documents', path: 'documents', screen: later('DocumentsScreen') },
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
