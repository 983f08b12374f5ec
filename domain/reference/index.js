import calendar from './tables/calendar.json' with { type: 'json' };
import citizenships from './tables/citizenships.json' with { type: 'json' };
import clinics from './tables/clinics.json' with { type: 'json' };
import contacts from './tables/contacts.json' with { type: 'json' };
import rules from './tables/dueDates.json' with { type: 'json' };
import fees from './tables/fees.json' with { type: 'json' };
import fines from './tables/fines.json' with { type: 'json' };
import regions from './tables/regions.json' with { type: 'json' };
import sources from './tables/sources.json' with { type: 'json' };
import stayLimits from './tables/stayLimits.json' with { type: 'json' };
import treasury from './tables/treasury.json' with { type: 'json' };

/** The tables bundled with the app. Raise `version` with every change: the higher version wins. */
export const defaultReference = {
  version: 2,
  rules,
  stayLimits,
  citizenships,
  calendar,
  regions,
  clinics,
  fees,
  fines,
  contacts,
  treasury,
  sources,
};
