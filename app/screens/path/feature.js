import { later } from '../later';
import PathOverview from './PathOverview';

export default {
  routes: [
    { name: 'Path', path: 'path', titleKey: 'common.tabs.Path', screen: PathOverview },
    { name: 'PathStep', path: 'path/:kind', titleKey: 'path.stepTitle', screen: later('StepDetails') },
  ],
};
