import { useTranslation } from 'react-i18next';
import { ListRow, Notice } from '../../components/kit';
import { rowLabel } from './wording';

/** What is missing, a line for each place where it is filled. `onOpen` gets the first row of that place. */
export function GapList({ gaps, onOpen }) {
  const { t } = useTranslation();
  if (gaps.length === 0) return null;
  return (
    <Notice testID="gaps" tone="warning" title={t('forms.gaps')}>
      {gaps.map(({ paper, rows }) => (
        <ListRow
          key={paper ?? 'answers'}
          testID={`gap-${paper ?? 'answers'}`}
          title={t(paper ? `documents.types.${paper}` : 'forms.answers')}
          subtitle={rows.map((row) => rowLabel(t, row)).join(', ')}
          onPress={() => onOpen(rows[0])}
        />
      ))}
    </Notice>
  );
}
