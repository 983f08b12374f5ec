import { later } from '../later';

const route = (name, path, titleKey) => ({ name, path, titleKey, screen: later(`${name}Screen`) });

export default {
  routes: [
    route('AddPapers', 'add', 'intake.title'),
    route('PaperCamera', 'camera', 'pages.camera'),
    route('Sheet', 'add/:sheetId', 'pages.title'),
  ],
  BackgroundTask: later('IncomingFiles', null),
};
