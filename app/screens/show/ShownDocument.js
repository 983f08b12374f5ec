import { russianName, russianRows } from '../../../domain/russian/index.js';
import { Card, Notice, Stack, Text } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useFacts } from '../../hooks/useFacts';
import { usePages } from '../../hooks/usePages';
import { RUSSIAN } from './russian';

function Field({ label, value }) {
  return (
    <Stack>
      <Text variant="large" tone="muted">
        {label}
      </Text>
      <Text variant="title" role={undefined}>
        {value}
      </Text>
    </Stack>
  );
}

export function ShownDocument({ summary: { type, document, status, expiryDate } }) {
  const pages = usePages(document.id);
  const facts = useFacts();
  return (
    <Stack testID={`shown-${type}`} gap="$md">
      <Text variant="title">{russianName(document)}</Text>
      {status === 'expired' ? (
        <Notice tone="danger" title={RUSSIAN.expired} text={RUSSIAN.lastDay(expiryDate)} />
      ) : null}
      {pages.map(({ id, imageId, width, height }, index) => (
        <StoredImage
          key={id}
          testID="shown-page"
          imageId={imageId}
          label={RUSSIAN.page(index + 1)}
          width="100%"
          aspectRatio={width / height}
        />
      ))}
      <Card gap="$md">
        {russianRows(document, facts).map(({ name, label, value }) => (
          <Field key={name} label={label} value={value} />
        ))}
      </Card>
    </Stack>
  );
}
