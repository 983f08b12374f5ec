// Whom to turn to with each kind of trouble, the likeliest to help first.
const KINDS_BY_TROUBLE = {
  stay: ['labourOffice', 'embassy', 'migrationCentre', 'registerLine'],
  work: ['labourInspectorate', 'labourOffice'],
  register: ['registerLine', 'migrationCentre'],
  danger: ['labourOffice', 'embassy', 'emergency'],
  tax: ['taxService'],
};

export const CONTACT_KINDS = [...new Set(Object.values(KINDS_BY_TROUBLE).flat())];

/** The contacts that serve this worker: those for one kind of `trouble`, or all. */
export function contactsFor({ profile, reference }, trouble) {
  const serves = ({ citizenships, regions }) =>
    (citizenships?.includes(profile.citizenship) ?? true) && (regions?.includes(profile.region) ?? true);
  return (KINDS_BY_TROUBLE[trouble] ?? CONTACT_KINDS).flatMap((kind) =>
    reference.contacts.filter((contact) => contact.kind === kind && serves(contact)),
  );
}
