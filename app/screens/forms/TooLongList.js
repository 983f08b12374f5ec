import { useTranslation } from 'react-i18next';
import { CheckRow, ListRow, Notice, Text } from '../../components/kit';
import { rowLabel } from '../../components/forms/wording';

/** The values that their boxes can't hold. A name in a passport can't be shortened, so they can be left out. */
export function TooLongList({ rows, onOpen, isLeftOut, onLeaveOut }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Notice testID="too-long" tone="warning" title={t('forms.tooLong.title')}>
      {rows.map((row) => (
        <ListRow
          key={row.id}
          testID={`too-long-${row.id}`}
          title={rowLabel(t, row)}
          subtitle={row.overflow.text}
          onPress={() => onOpen(row)}
        >
          <Text variant="caption" tone="warning">
            {row.field.input === 'phone'
              ? t('forms.tooLong.phone')
              : t('forms.tooLong.lengths', { length: row.overflow.text.length, room: row.overflow.room })}
          </Text>
        </ListRow>
      ))}
      <CheckRow
        testID="too-long-leave"
        label={t('forms.tooLong.leave')}
        value={isLeftOut}
        onChange={onLeaveOut}
      />
    </Notice>
  );
}
