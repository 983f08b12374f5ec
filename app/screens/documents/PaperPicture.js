import { Icon, Stack } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';

const ICONS = {
  passport: 'passport',
  visa: 'visa',
  migrationCard: 'card',
  registration: 'building',
  workPermit: 'briefcase',
  patent: 'briefcase',
  insurance: 'shield',
  contract: 'contract',
  translation: 'language',
  medicalCertificate: 'medical',
  fingerprintCard: 'fingerprint',
  examCertificate: 'exam',
  inn: 'card',
  snils: 'card',
  receipt: 'receipt',
  other: 'documents',
};
const FRAME = { width: 48, height: 60, borderRadius: '$input', flexShrink: 0 };

export const paperIcon = ({ type, fields }) => (fields?.kind === 'idCard' ? 'card' : ICONS[type]);

/** The thumbnail of `page`, or the paper's icon where it has none. */
export function PaperPicture({ paper, page }) {
  if (page)
    return (
      <StoredImage testID={`thumbnails-${page.documentId}`} thumbnail imageId={page.imageId} {...FRAME} />
    );
  return (
    <Stack backgroundColor="$brandTint" alignItems="center" justifyContent="center" {...FRAME}>
      <Icon name={paperIcon(paper)} tone="brand" />
    </Stack>
  );
}
