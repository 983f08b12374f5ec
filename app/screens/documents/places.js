const PERMIT = { series: 'top', number: 'top', blankNumber: 'back', passportNumber: 'underName' };

/** Where a value usually stands on its paper, as a key under `documents.places`. */
export const PLACES = {
  passport: {
    number: 'photoPageTop',
    issueDate: 'photoPage',
    expiryDate: 'photoPage',
    authority: 'photoPage',
    surname: 'besidePhoto',
    givenNames: 'besidePhoto',
    patronymic: 'besidePhoto',
    birthDate: 'besidePhoto',
    birthPlace: 'photoPage',
  },
  visa: {
    series: 'stickerTop',
    number: 'stickerTop',
    visaId: 'sticker',
    issueDate: 'sticker',
    validFrom: 'firstOfTwoDates',
    expiryDate: 'secondOfTwoDates',
    entries: 'sticker',
    purpose: 'sticker',
    inviter: 'sticker',
  },
  migrationCard: {
    series: 'top',
    number: 'top',
    entryDate: 'borderStamp',
    stayUntil: 'secondOfTwoDates',
    purpose: 'underlined',
    passportNumber: 'underName',
  },
  registration: { address: 'underName', host: 'back', issueDate: 'officeStamp', expiryDate: 'officeStamp' },
  workPermit: { ...PERMIT, region: 'front', trade: 'front' },
  patent: { ...PERMIT, region: 'front', trade: 'front' },
  insurance: { insurer: 'top', number: 'top', expiryDate: 'secondOfTwoDates' },
  contract: {
    employerName: 'firstPage',
    employerInn: 'bySignatures',
    employerAddress: 'bySignatures',
    employerPhone: 'bySignatures',
    trade: 'firstPage',
    kind: 'heading',
    startDate: 'firstPage',
    expiryDate: 'firstPage',
    passportNumber: 'bySignatures',
  },
  translation: {
    holderName: 'firstPage',
    passportNumber: 'firstPage',
    notary: 'bySignatures',
    issueDate: 'bySignatures',
  },
  medicalCertificate: { number: 'top', authority: 'officeStamp' },
  fingerprintCard: { number: 'front' },
  examCertificate: { authority: 'bySignatures' },
  inn: { number: 'underName' },
  snils: { number: 'front' },
  receipt: { issueDate: 'top', number: 'top' },
  other: { number: 'top' },
};

export const ON_BACK_OF_ID_CARD = ['issueDate', 'authority', 'birthPlace'];

/** The worker supplies these, so there is no Russian caption to look for. */
export const NOT_PRINTED = ['monthsPaid', 'title'];
