import { currentDocument } from '../documents/index.js';
import { assessStay } from './index.js';

/** The visa-free stay over the earlier trips and the profile's open one. The migration card may cut it short. */
export function visaFreeStay({ profile: { entryDate }, trips = [], documents, reference, today }) {
  const allTrips = entryDate ? [...trips, { entryDate }] : trips;
  const stay = assessStay({ trips: allTrips, today, limits: reference.stayLimits });
  const card = currentDocument(documents, 'migrationCard')?.fields;
  const cardEnd = entryDate && card?.entryDate === entryDate ? card.stayUntil : null;
  if (!cardEnd) return stay;
  const standing = cardEnd < today ? 'overstay' : stay.standing;
  return stay.lastPermittedDay && stay.lastPermittedDay < cardEnd
    ? { ...stay, standing }
    : { ...stay, standing, lastPermittedDay: cardEnd, setBy: 'migrationCard' };
}
