import common from './common.json';
import demo from './demo.json';
import documents from './documents.json';
import exam from './exam.json';
import home from './home.json';
import lock from './lock.json';
import onboarding from './onboarding.json';
import pages from './pages.json';
import path from './path.json';
import reminders from './reminders.json';
import scan from './scan.json';
import settings from './settings.json';
import share from './share.json';
import stay from './stay.json';

export default {
  common,
  demo,
  documents,
  exam,
  home,
  lock,
  onboarding,
  pages,
  path,
  reminders,
  scan,
  settings,
  share,
  stay,
};
export { default as countries } from 'i18n-iso-countries/langs/hi.json';
