import { boolean, object, string } from 'yup';
import { earliestDay } from '../../../domain/calendar/index.js';
import { isHolder } from '../../../domain/situation/index.js';
import { entrySchema } from '../../../domain/stay/entries.js';

/** Messages are error codes. */
export const profileFormSchema = (situation) =>
  object({
    status: string().required('chooseOne'),
    citizenship: string().required('chooseOne'),
    region: string().required('chooseOne'),
    entryDate: entrySchema(situation),
    holdsPermit: boolean(),
  });

/** EAEU citizens work without a patent or a permit. */
export const needsPermit = (status) => status === 'patent' || status === 'visa';

export function formValuesOf(profile) {
  return {
    status: profile?.status ?? '',
    citizenship: profile?.citizenship ?? '',
    region: profile?.region ?? '',
    entryDate: profile?.entryDate ?? '',
    holdsPermit: isHolder(profile ?? {}),
  };
}

/** An untouched box stays tied to the entry that it was ticked for, since a patent may not outlive a trip home. */
function holderAnswer(previous, isTicked, entryDate) {
  const isKept = Boolean(previous.holdsPermit) && isTicked === isHolder(previous);
  if (isKept)
    return { holdsPermit: true, holdsPermitForEntry: earliestDay(previous.holdsPermitForEntry, entryDate) };
  return { holdsPermit: isTicked, holdsPermitForEntry: isTicked ? entryDate : null };
}

/** The record body to save: the form's answers over whatever else the profile holds. */
export function profileBody({ profile, values, settings }) {
  const previous = { ...profile };
  delete previous.id;
  const entryDate = values.entryDate || null;
  return {
    ...previous,
    ...values,
    entryDate,
    ...holderAnswer(previous, needsPermit(values.status) && values.holdsPermit, entryDate),
    language: settings.language,
    disclaimerAcceptedAt: previous.disclaimerAcceptedAt ?? settings.disclaimerAcceptedAt,
  };
}
