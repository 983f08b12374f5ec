import { appliesOn } from '../calendar/index.js';
import { STEP_KINDS } from './kinds.js';

/** The region's places for a step: those known to give its service, then the migration offices, if it is done at one. */
export function placesFor(kind, { reference, profile }) {
  const { office, service } = STEP_KINDS[kind];
  const inRegion = reference.clinics.filter(({ region }) => region === profile.region);
  const known = inRegion.filter(({ services }) => services.includes(service));
  const offices = inRegion.filter((place) => place.isMigrationOffice && place.services.length === 0);
  return office === 'migration' ? [...known, ...offices] : known;
}

/** The state's fee for a step, or null where none is known. */
export function feeFor(kind, { reference, profile, today }) {
  const fits = (fee) => fee.steps.includes(kind) && !fee.exceptRegions?.includes(profile.region);
  return reference.fees.find((fee) => fits(fee) && appliesOn(fee, today)) ?? null;
}
