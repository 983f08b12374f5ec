import { later } from '../later';

export default {
  routes: [
    {
      name: 'Export',
      path: 'settings/export',
      titleKey: 'backup.export.title',
      screen: later('ExportScreen'),
    },
    {
      name: 'Import',
      path: 'settings/import',
      titleKey: 'backup.import.title',
      screen: later('ImportScreen'),
    },
    { name: 'DocumentsPdf', path: 'pdf', titleKey: 'backup.pdf.title', screen: later('DocumentsPdfScreen') },
  ],
};
