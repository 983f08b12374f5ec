import { DOCUMENT_SPECS, readValue } from '../documents/index.js';
import { isFilled } from '../documents/values.js';
import { agrees, isName, ZONE_FIELDS } from './readings.js';

const specOf = (name) => DOCUMENT_SPECS.passport.fields.find((field) => field.name === name);

/** The zone overrules what was known. A printed suggestion, or a gap in the zone, does not. */
function proposalFor(name, reading, known) {
  const isStated = isName(name) ? reading.value !== null : isFilled(reading?.value);
  if (ZONE_FIELDS.includes(name) && isStated) {
    const value = agrees(name, reading.value, known, reading) ? (known[name] ?? '') : reading.value;
    return { value, state: reading.state };
  }
  if (isFilled(known[name])) return { value: known[name], state: 'kept' };
  return { value: reading?.value ?? '', state: reading?.state ?? 'unread' };
}

/** Another value to offer. Where the print contradicts a name it gives one word only, which is no use. */
function alternativeOf(name, reading) {
  if (!ZONE_FIELDS.includes(name)) return reading?.value;
  return (!isName(name) && reading.printed?.value) || reading.repair;
}

// What was offered is only a guess, so taking it does not end the doubt.
function editedState(value, offer) {
  if (!isFilled(value)) return 'emptied';
  return value === offer ? 'repaired' : 'typed';
}

/**
 * One field as it stands: `{name, field, reading, value, state, marked, offer}`.
 *
 * `state` is the reading's, or what the worker made of it: `kept` from before, `typed`, `emptied`,
 * `repaired`, or `accepted` though its check failed. `marked` has the doubtful places in `value`.
 */
export function rowFor(name, reading, { known, typed, accepted }) {
  const field = specOf(name);
  const proposal = proposalFor(name, reading, known);
  const value = name in typed ? readValue(field, typed[name]) : proposal.value;

  const offer = alternativeOf(name, reading);
  let { state } = proposal;
  if (value !== proposal.value) state = editedState(value, offer);
  else if (state === 'failed' && accepted[name]) state = 'accepted';

  const doubtful = value === reading?.value || value === reading?.repair ? (reading.doubtful ?? []) : [];
  return {
    name,
    field,
    reading,
    value,
    state,
    marked: doubtful.map(({ index }) => index).filter((index) => index !== null),
    offer: offer && offer !== value ? offer : null,
  };
}
