import { useTranslation } from 'react-i18next';
import { Text } from '../../components/kit';

// Where each character of DD.MM.YYYY stands in YYYY-MM-DD. The dots stand nowhere.
const DAY_FIRST = [8, 9, null, 5, 6, null, 0, 1, 2, 3];

function charactersOf({ field, value }) {
  const places = field.input === 'date' ? DAY_FIRST : [...value].map((_, index) => index);
  return places.map((index) => ({ index, character: value[index] ?? '.' }));
}

/** A row's value with its doubtful characters underlined. A date is in digits, as the passport prints it. */
export function MarkedValue({ row, valueText, ...rest }) {
  const { t } = useTranslation();
  const { field, value, marked, state } = row;
  const text = { variant: 'large', fontFamily: '$heading', tone: state === 'failed' ? 'danger' : 'text' };

  if (value === '' && (state === 'sure' || state === 'compare')) {
    return (
      <Text tone="muted" {...rest}>
        {t('scan.review.blank')}
      </Text>
    );
  }
  if (value === '' || field.input === 'country' || field.input === 'choice') {
    return (
      <Text {...text} {...rest}>
        {value === '' ? '—' : valueText(field, value)}
      </Text>
    );
  }
  return (
    <Text {...text} {...rest}>
      {charactersOf(row).map(({ index, character }, place) =>
        marked.includes(index) ? (
          <Text
            key={place}
            {...text}
            testID="scan-doubtful"
            tone="danger"
            backgroundColor="$dangerTint"
            textDecorationLine="underline"
          >
            {character}
          </Text>
        ) : (
          character
        ),
      )}
    </Text>
  );
}
