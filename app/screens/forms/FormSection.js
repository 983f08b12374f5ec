import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Stack, Text, Touchable } from '../../components/kit';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { problemText, rowLabel, sectionTitle, translationBeside } from '../../components/forms/wording';

function FormRow({ row, onPress }) {
  const { t, i18n } = useTranslation();
  const { id, labelRu, text, gap } = row;
  const labels = new Set([labelRu, translationBeside(i18n, rowLabel(t, row))].filter(Boolean));
  return (
    <Touchable testID={`row-${id}`} onPress={onPress}>
      <Row
        minHeight={CONTROL_HEIGHT}
        gap="$sm"
        paddingHorizontal="$sm"
        paddingVertical="$xs"
        borderRadius="$input"
        backgroundColor={gap ? '$warningTint' : undefined}
      >
        <Stack flex={1}>
          <Text variant="caption" tone="muted">
            {[...labels].join(' · ')}
          </Text>
          {text || !gap ? <Text>{text || '—'}</Text> : null}
          {gap ? (
            <Text variant="label" tone="warning">
              {problemText(t, gap)}
            </Text>
          ) : null}
        </Stack>
        <Icon name="edit" tone={gap ? 'warning' : 'muted'} size={18} />
      </Row>
    </Touchable>
  );
}

/** One table of the form as it will be printed. Each row opens the place where its value is kept. */
export function FormSection({ section, onOpen }) {
  const { t, i18n } = useTranslation();
  const translation = translationBeside(i18n, sectionTitle(t, section));
  return (
    <Card paddingHorizontal="$sm" gap="$xs">
      <Stack paddingHorizontal="$sm">
        <Text variant="label" role="heading" lang="ru">
          {section.titleRu}
        </Text>
        {translation ? (
          <Text variant="caption" tone="muted">
            {translation}
          </Text>
        ) : null}
      </Stack>
      {section.rows.map((row) => (
        <FormRow key={row.id} row={row} onPress={() => onOpen(row)} />
      ))}
    </Card>
  );
}
