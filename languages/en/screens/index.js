import common from './common.json';
import conflicts from './conflicts.json';
import cv from './cv.json';
import demo from './demo.json';
import payment from './payment.json';
import changes from './changes.json';
import checks from './checks.json';
import documents from './documents.json';
import exam from './exam.json';
import forms from './forms.json';
import home from './home.json';
import intake from './intake.json';
import lock from './lock.json';
import backup from './backup.json';
import onboarding from './onboarding.json';
import pages from './pages.json';
import path from './path.json';
import photo from './photo.json';
import reminders from './reminders.json';
import scan from './scan.json';
import settings from './settings.json';
import share from './share.json';
import assistant from './assistant.json';
import stay from './stay.json';

export default {
  common,
  changes,
  checks,
  payment,
  conflicts,
  cv,
  demo,
  documents,
  exam,
  forms,
  home,
  intake,
  lock,
  backup,
  onboarding,
  pages,
  path,
  photo,
  reminders,
  scan,
  settings,
  share,
  assistant,
  stay,
};
export { default as countries } from 'i18n-iso-countries/langs/en.json';
