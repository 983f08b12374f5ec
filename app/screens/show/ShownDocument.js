import { paperSummary } from '../../../domain/documents/index.js';
import { COPY_WORDS } from '../../../domain/russian/copies.js';
import { russianName, russianRows } from '../../../domain/russian/index.js';
import { Card, Notice, Stack, Text } from '../../components/kit';
import { usePages } from '../../hooks/pages/usePages';
import { Deferred } from '../../templates/Deferred';
import { ShownPages } from './ShownPages';

const FIELDS_IN_SIGHT = 3;

function Field({ label, value }) {
  return (
    <Stack>
      <Text variant="large" tone="muted" lang="ru">
        {label}
      </Text>
      <Text variant="title" role={undefined} lang="ru">
        {value}
      </Text>
    </Stack>
  );
}

export function ShownDocument({ document, situation, isSmall, onOpen }) {
  const { status, expiryDate } = paperSummary(document, situation);
  const rows = russianRows(document, situation);
  return (
    <Stack testID={`shown-${document.type}`} gap="$md">
      <Text variant="title" level={2} lang="ru">
        {russianName(document)}
      </Text>
      {status === 'expired' ? (
        <Notice lang="ru" tone="danger" title={COPY_WORDS.expired} text={COPY_WORDS.lastDay(expiryDate)} />
      ) : null}
      <ShownPages pages={usePages(document.id)} isSmall={isSmall} onOpen={onOpen} />
      {rows.length > 0 ? (
        <Card gap="$md">
          <Deferred after={FIELDS_IN_SIGHT}>
            {rows.map(({ name, label, value }) => (
              <Field key={name} label={label} value={value} />
            ))}
          </Deferred>
        </Card>
      ) : null}
    </Stack>
  );
}
