import { useTranslation } from 'react-i18next';
import { specOf } from '../../../domain/documents/index.js';
import { Icon, Row, Stack, Text, Touchable } from '../../components/kit';
import { PaperDrawing } from '../../components/papers/PaperDrawing';
import { placeTitle, russianName } from '../../components/papers/wording';
import { isTextLarge } from '../../theme/typeScale';

/** The wallet's pocket for a paper that has not been added. */
export function EmptySlot({ type, profile, hasDraft, onPress, testID }) {
  const { t } = useTranslation();
  const nameRu = russianName(t, { type });
  return (
    <Touchable testID={testID} onPress={onPress}>
      <Row
        gap={12}
        padding={12}
        borderRadius="$panel"
        borderWidth={1}
        borderStyle="dashed"
        borderColor="$outline"
      >
        {isTextLarge() ? null : <PaperDrawing look={specOf({ type }).look} width={60} />}
        <Stack flex={1}>
          <Text variant="label">{placeTitle(t, { type }, profile)}</Text>
          {nameRu ? (
            <Text variant="caption" tone="muted" lang="ru">
              {nameRu}
            </Text>
          ) : null}
          <Text variant="caption" tone={hasDraft ? 'warning' : 'muted'}>
            {t(hasDraft ? 'documents.card.unsaved.changes' : 'documents.statuses.missing')}
          </Text>
        </Stack>
        <Icon name="plus" tone="brand" />
      </Row>
    </Touchable>
  );
}
