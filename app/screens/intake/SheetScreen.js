import { useTranslation } from 'react-i18next';
import { groupSheets } from '../../../domain/intake/grouping.js';
import { useIntake } from '../../hooks/intake/useIntake';
import { useSheets } from '../../hooks/intake/useSheets';
import { useConfirm } from '../../hooks/useConfirm';
import { NoSuchPage, PageViewer } from '../../templates/PageViewer';

/** A sheet that waits in "Add papers", among the others of its paper. */
export function SheetScreen({ route, navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const store = useIntake()?.sheets;
  const { sheets } = useSheets();
  const sheet = sheets.find(({ id, imageId }) => imageId && id === route.params?.sheetId);
  if (!sheet) return <NoSuchPage onBack={navigation.goBack} />;
  const pages = groupSheets(sheets)
    .find((group) => group.sheets.includes(sheet))
    .sheets.filter(({ imageId }) => imageId);

  function separate() {
    navigation.goBack();
    return store.change([sheet.id], { isApart: true, pageOf: undefined, answers: undefined });
  }

  async function remove() {
    if (
      !(await confirm({
        title: t('pages.deleteTitle'),
        message: t('intake.discardText'),
        confirmLabel: t('common.delete'),
        danger: true,
      }))
    )
      return;
    navigation.goBack();
    await store.remove([sheet.id]);
  }

  const tools = [
    { name: 'separate', icon: 'copy', disabled: pages.length === 1, onPress: separate },
    { name: 'delete', icon: 'trash', onPress: remove },
  ];
  return (
    <PageViewer
      page={sheet}
      {...{ pages, tools }}
      onOpen={({ id }) => navigation.setParams({ sheetId: id })}
      onRedraw={(picture) => store.redraw(sheet, picture)}
    />
  );
}
