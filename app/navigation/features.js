import { TABS } from '../config/tabs';
import assistant from '../screens/assistant/feature';
import cv from '../screens/cv/feature';
import backup from '../screens/backup/feature';
import changes from '../screens/changes/feature';
import checks from '../screens/checks/feature';
import documents from '../screens/documents/feature';
import exam from '../screens/exam/feature';
import forms from '../screens/forms/feature';
import home from '../screens/home/feature';
import intake from '../screens/intake/feature';
import lock from '../screens/lock/feature';
import more from '../screens/more/feature';
import pages from '../screens/pages/feature';
import path from '../screens/path/feature';
import photo from '../screens/photo/feature';
import payment from '../screens/payment/feature';
import reminders from '../screens/reminders/feature';
import scan from '../screens/scan/feature';
import settings from '../screens/settings/feature';
import share from '../screens/share/feature';
import stay from '../screens/stay/feature';
import show from '../screens/show/feature';

const features = [
  home,
  path,
  changes,
  payment,
  checks,
  documents,
  pages,
  intake,
  scan,
  show,
  exam,
  more,
  stay,
  share,
  assistant,
  forms,
  photo,
  cv,
  settings,
  lock,
  backup,
  reminders,
];
const routes = features.flatMap((feature) => feature.routes ?? []);
const addresses = (list) => Object.fromEntries(list.map((route) => [route.name, route.path]));

export const tabRoutes = routes.filter(({ name }) => name in TABS);
export const pushedRoutes = routes.filter(({ name }) => !(name in TABS));
export const backgroundTasks = features.map(({ BackgroundTask }) => BackgroundTask).filter(Boolean);
export const preparations = features.map(({ prepare }) => prepare).filter(Boolean);

/** Every route has an address, which is what makes the browser's Back and reload work. */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: addresses(tabRoutes) }, ...addresses(pushedRoutes) },
  },
};
