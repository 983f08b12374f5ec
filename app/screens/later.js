import { createOnDemand } from './createOnDemand';

// One import() for all features: code that several chunks share would be moved into the start-up bundle.
export const { onDemand: later, prepare: prepareLaterScreens } = createOnDemand(
  () => import('./laterScreens'),
);
