import PathOverview from './PathOverview';
import StepDetails from './StepDetails';

export default {
  routes: [
    { name: 'Path', path: 'path', titleKey: 'common.tabs.Path', screen: PathOverview },
    { name: 'PathStep', path: 'path/:kind', titleKey: 'path.stepTitle', screen: StepDetails },
  ],
};
