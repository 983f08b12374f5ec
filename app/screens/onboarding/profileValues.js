import { boolean, object, string } from 'yup';
import { isDay } from '../../../domain/calendar/index.js';

/** Messages are error codes. The form passes `today` as the validation context. */
export const profileFormSchema = object({
  status: string().required('chooseOne'),
  citizenship: string().required('chooseOne'),
  region: string().required('chooseOne'),
  entryDate: string()
    .test('day', 'notADay', (value) => !value || isDay(value))
    .test('past', 'inFuture', (value, { options }) => !isDay(value) || value <= options.context.today),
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
    holdsPermit: profile?.holdsPermit ?? false,
  };
}

/** The record body to save: the form's answers over whatever else the profile holds. */
export function profileBody({ profile, values, settings }) {
  const previous = { ...profile };
  delete previous.id;
  const entryDate = values.entryDate || null;
  const holdsPermit = needsPermit(values.status) && values.holdsPermit;
  // The answer stays tied to the entry it was given for, so that a later entry restarts registration.
  const answeredForEntry = previous.holdsPermit ? previous.holdsPermitForEntry : null;
  return {
    ...previous,
    ...values,
    entryDate,
    holdsPermit,
    holdsPermitForEntry: holdsPermit ? (answeredForEntry ?? entryDate) : null,
    language: settings.language,
    disclaimerAcceptedAt: previous.disclaimerAcceptedAt ?? settings.disclaimerAcceptedAt,
  };
}
