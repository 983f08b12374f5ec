import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { movePage } from '../../../domain/pages/index.js';
import { Text } from '../../components/kit';
import { paperTitle } from '../../components/papers/wording';
import { SyncBadge } from '../../components/SyncBadge';
import { useConfirm } from '../../hooks/useConfirm';
import { useImageState } from '../../hooks/pages/useImageState';
import { usePages } from '../../hooks/pages/usePages';
import { useRecord } from '../../hooks/records/useRecord';
import { useRecordWriter } from '../../hooks/records/useRecordWriter';
import { useTrash } from '../../hooks/documents/useTrash';
import { NoSuchPage, PageViewer } from '../../templates/PageViewer';

function SavedPage({ page, navigation }) {
  const { t } = useTranslation();
  const { trashPages } = useTrash();
  const { saveAll, update } = useRecordWriter();
  const confirm = useConfirm();
  const pages = usePages(page.documentId);
  const state = useImageState(page.imageId) ?? 'missing';

  const document = useRecord('document', page.documentId);
  const title = document ? paperTitle(t, document) : t('pages.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const index = pages.indexOf(page);
  const [previous, next] = [pages[index - 1], pages[index + 1]];
  const open = ({ id }) => navigation.setParams({ pageId: id });
  const move = (step) =>
    saveAll(
      movePage(pages, page.id, step).map(({ id, order }) => ({ kind: 'page', id, changes: { order } })),
    );

  async function remove() {
    const question = {
      title: t('pages.deleteTitle'),
      message: t('pages.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    if (next || previous) open(next ?? previous);
    else navigation.goBack();
    await trashPages([page]);
  }

  const tools = [
    { name: 'earlier', icon: 'moveBack', disabled: !previous, onPress: () => move(-1) },
    { name: 'later', icon: 'moveOn', disabled: !next, onPress: () => move(1) },
    { name: 'delete', icon: 'trash', onPress: remove },
  ];
  return (
    <PageViewer
      {...{ page, pages, tools }}
      onOpen={open}
      onRedraw={(picture) => update('page', page.id, picture)}
    >
      {state === 'missing' ? (
        <Text variant="compact" tone="muted">
          {t('pages.notHereYet')}
        </Text>
      ) : (
        <SyncBadge state={state} variant="compact" />
      )}
    </PageViewer>
  );
}

export default function PageViewerScreen({ route, navigation }) {
  const page = useRecord('page', route.params?.pageId);
  return page && !page.trashedAt ? (
    <SavedPage {...{ page, navigation }} />
  ) : (
    <NoSuchPage onBack={navigation.goBack} />
  );
}
