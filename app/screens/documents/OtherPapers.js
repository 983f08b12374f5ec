import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OTHER_TYPES, otherDocuments, paperSummary } from '../../../domain/documents/index.js';
import { NEW_PAPER } from '../../../domain/documents/opening.js';
import { missedFromTrash } from '../../../domain/documents/trash.js';
import { Dialog, ListRow, PillButton, Scroller, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { PaperGroup } from './PaperGroup';
import { paperIcon } from '../../components/papers/PaperPicture';
import { paperTitle, russianName } from '../../components/papers/wording';

function KindDialog({ onClose }) {
  const { t } = useTranslation();
  const go = useGo();
  function add(type) {
    onClose();
    go('DocumentEdit', { type, id: NEW_PAPER });
  }
  return (
    <Dialog title={t('documents.list.add')} onClose={onClose}>
      <Scroller>
        {OTHER_TYPES.map((type) => (
          <ListRow
            key={type}
            testID={`add-${type}`}
            icon={paperIcon({ type })}
            title={paperTitle(t, { type })}
            subtitleLang="ru"
            subtitle={russianName(t, { type })}
            onPress={() => add(type)}
          />
        ))}
      </Scroller>
    </Dialog>
  );
}

export function OtherPapers({ situation }) {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const summaries = otherDocuments(situation).map((paper) => paperSummary(paper, situation));
  return (
    <PaperGroup
      testID="documents-papers"
      title={t('documents.list.papers')}
      {...{ summaries, situation }}
      trashed={missedFromTrash(situation, OTHER_TYPES)}
    >
      {summaries.length === 0 ? <Text tone="muted">{t('documents.list.noPapers')}</Text> : null}
      <PillButton
        testID="documents-add"
        variant="outline"
        icon="plus"
        label={t('documents.list.add')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing ? <KindDialog onClose={() => setChoosing(false)} /> : null}
    </PaperGroup>
  );
}
