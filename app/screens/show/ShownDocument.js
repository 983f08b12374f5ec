import { Card, Notice, Stack, Text } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useFormat } from '../../hooks/useFormat';
import { usePages } from '../../hooks/usePages';
import { RUSSIAN, russianDay, russianName, russianRows } from './russian';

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
  const { region } = useFormat();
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
        {russianRows(document, region).map(({ name, label, value }) => (
          <Field key={name} label={label} value={value} />
        ))}
        {type === 'patent' && expiryDate ? (
          <Field label={RUSSIAN.paidThrough} value={russianDay(expiryDate)} />
        ) : null}
      </Card>
    </Stack>
  );
}
