import { useTranslation } from 'react-i18next';
import { isReplaced } from '../../../domain/documents/index.js';
import { restoreItem } from '../../../domain/documents/trash.js';
import { situationAfter } from '../../../domain/situation/index.js';
import { Card, IconButton, ListRow, Notice, PillButton, Row, Stack, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { usePages } from '../../hooks/pages/usePages';
import { useSituation } from '../../hooks/situation/useSituation';
import { PaperPicture } from '../../components/papers/PaperPicture';
import { pageCount, paperDetail, paperTitle } from '../../components/papers/wording';

const LAST_DAYS = 3;

export function TrashCard({ item, onRestore, onErase }) {
  const { kind, record, document, daysLeft } = item;
  const situation = useSituation();
  const returnsAsEarlier =
    kind === 'document' && isReplaced(situationAfter(situation, restoreItem(item)), record);
  const { t } = useTranslation();
  const format = useFormat();
  const pages = usePages(record.id);
  const paper = document ? paperTitle(t, document) : t('documents.edit.title');
  const title = kind === 'page' ? t('documents.trash.pageOf', { paper }) : paper;
  const details = [document && paperDetail(document), pageCount(t, pages)];
  const testID = `trash-${record.id}`;
  return (
    <Card testID={testID}>
      <ListRow
        leading={<PaperPicture paper={document} page={kind === 'page' ? record : pages[0]} />}
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        badge={{
          label: t('documents.trash.erasedWhen', { when: format.daysLeft(Math.max(0, daysLeft)) }),
          tone: daysLeft <= LAST_DAYS ? 'warning' : 'muted',
        }}
      />
      {record.wasRescued ? (
        <Notice testID={`${testID}-rescued`} tone="warning" text={t('conflicts.rescued.card')} />
      ) : null}
      {returnsAsEarlier ? (
        <Text variant="caption" tone="muted">
          {t('documents.trash.returnsAsEarlier')}
        </Text>
      ) : null}
      <Row gap="$sm">
        <Stack flex={1}>
          <PillButton
            testID={`${testID}-restore`}
            variant="outline"
            icon="undo"
            label={t('documents.trash.restore')}
            aria-label={`${t('documents.trash.restore')}: ${title}`}
            onPress={onRestore}
          />
        </Stack>
        <IconButton
          testID={`${testID}-erase`}
          icon="trash"
          label={`${t('documents.trash.erase')}: ${title}`}
          onPress={onErase}
        />
      </Row>
    </Card>
  );
}
