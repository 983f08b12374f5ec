import { later } from '../later';

export default {
  routes: [
    { name: 'Path', path: 'path', titleKey: 'common.tabs.Path', screen: later('PathOverview') },
    { name: 'PathStep', path: 'path/:kind', titleKey: 'path.stepTitle', screen: later('StepDetails') },
  ],
};
