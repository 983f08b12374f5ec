import { Row, Stack } from '../../../components/kit';
import { isTextLarge } from '../../../theme/typeScale';
import { RussianText } from './RussianText';

const BLANK = '___';
const CELL = { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 6 };

/** The form of a writing task, with what has been typed in its blank. */
export function FormTable({ form, translation, given }) {
  const isStacked = isTextLarge();
  const cell = { ...CELL, flexBasis: isStacked ? 'auto' : 0 };
  return (
    <Stack testID="task-form" borderWidth={1} borderColor="$outline" borderRadius="$input" overflow="hidden">
      <Stack {...CELL} backgroundColor="$page">
        <RussianText variant="label" translation={translation?.title}>
          {form.title}
        </RussianText>
      </Stack>
      {form.rows.map(([caption, value], index) => (
        <Row
          key={index}
          flexDirection={isStacked ? 'column' : 'row'}
          alignItems="stretch"
          borderTopWidth={1}
          borderColor="$outline"
          backgroundColor={value.includes(BLANK) ? '$warningTint' : undefined}
        >
          {caption ? (
            <Stack {...cell}>
              <RussianText tone="muted" translation={translation?.rows[index][0]}>
                {caption}
              </RussianText>
            </Stack>
          ) : null}
          <Stack {...cell}>
            <RussianText
              translation={value === translation?.rows[index][1] ? null : translation?.rows[index][1]}
            >
              {value.replace(BLANK, () => given?.trim() || BLANK)}
            </RussianText>
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
