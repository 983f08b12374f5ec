import { useTranslation } from 'react-i18next';
import { Card, PillButton, Row, Stack, Text } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { useConflicts } from '../../hooks/sync/useConflicts';
import { useAttempt } from '../../hooks/useAttempt';
import { useFormat } from '../../hooks/useFormat';
import { useConflictWording } from './useConflictWording';

function Value({ testID, caption, text, imageId }) {
  return (
    <Stack testID={testID} accessible flexGrow={1} flexBasis={120} gap={2}>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
      {imageId ? (
        <StoredImage imageId={imageId} label={caption} height={160} />
      ) : (
        <Text variant="label">{text}</Text>
      )}
    </Stack>
  );
}

/** One Conflict's two values for each field, and the choice between them. `title` replaces the record's name. */
export function ConflictCard({ conflict, isSettled, title }) {
  const { t } = useTranslation();
  const { minute } = useFormat();
  const { restore, settle } = useConflicts({ kind: conflict.recordKind, id: conflict.recordId });
  const { name, rows } = useConflictWording(conflict);
  const [attempt, busy] = useAttempt();
  return (
    <Card
      testID={isSettled ? 'settled-version' : 'lost-version'}
      tone={isSettled ? undefined : 'warning'}
      gap={12}
    >
      <Stack>
        <Text variant="subheading">{title ?? name}</Text>
        <Text variant="caption" tone="muted">
          {minute(conflict.lostAt)}
        </Text>
      </Stack>
      {conflict.record ? null : <Text>{t('conflicts.wasDeleted')}</Text>}
      {rows.map(({ field, label, kept, lost }) => (
        <Stack key={field} gap={2}>
          {label ? <Text>{label}</Text> : null}
          <Row alignItems="flex-start" flexWrap="wrap" gap="$sm">
            <Value testID="conflict-kept" caption={t('conflicts.kept')} {...kept} />
            <Value testID="conflict-lost" caption={t('conflicts.lost')} {...lost} />
          </Row>
        </Stack>
      ))}
      {isSettled ? null : (
        <PillButton
          testID="lost-keep"
          variant="outline"
          label={t('conflicts.keep')}
          disabled={busy}
          onPress={() => attempt(() => settle([conflict]))}
        />
      )}
      <PillButton
        testID="lost-restore"
        variant="outline"
        icon="undo"
        label={t('conflicts.restore')}
        disabled={busy}
        onPress={() => attempt(() => restore(conflict), t('documents.trash.restored'))}
      />
    </Card>
  );
}
