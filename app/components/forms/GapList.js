import { useTranslation } from 'react-i18next';
import { ListRow, Notice, Text } from '../kit';
import { problemText, rowLabel } from './wording';

const problemsOf = (rows) =>
  [...new Set(rows.map(({ gap }) => gap))].filter((gap) => gap && gap !== 'missing');

/**
 * The form's `gaps` or its `notRussian` rows, a line for each place where they are filled. `onOpen` gets the
 * first row of that place.
 */
export function GapList({ name = 'gaps', places, onOpen }) {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <Notice testID={name} tone="warning" title={t(`forms.${name}`)}>
      {places.map(({ paper, rows }) => (
        <ListRow
          key={paper ?? 'answers'}
          testID={`gap-${paper ?? 'answers'}`}
          title={t(paper ? `documents.types.${paper}` : 'forms.answers')}
          subtitle={rows.map((row) => rowLabel(t, row)).join(', ')}
          onPress={() => onOpen(rows[0])}
        >
          {problemsOf(rows).map((problem) => (
            <Text key={problem} variant="caption" tone="warning">
              {problemText(t, problem)}
            </Text>
          ))}
        </ListRow>
      ))}
    </Notice>
  );
}
