import { useTranslation } from 'react-i18next';
import { changesOffered, reportedChanges } from '../../../domain/events/changes.js';
import { Card, IconButton, ListRow, Row, Stack, Text } from '../../components/kit';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { useSituation } from '../../hooks/situation/useSituation';
import { Page } from '../../templates/Page';

const ICONS = {
  leaving: 'logOut',
  back: 'mapPin',
  moved: 'home',
  lostJob: 'briefcase',
  lostPaper: 'alert',
  newPassport: 'passport',
};

function Reported({ change: { type, day, subject, undo } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const [saveEdits] = useSaveEdits();
  const what = t(`changes.reported.${type}`, { document: subject && t(`documents.types.${subject}`) });
  const message = `${what} · ${format.day(day)}`;
  async function takeBack() {
    const question = {
      title: t('changes.takeBack'),
      message,
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) await saveEdits(undo);
  }
  return (
    <Row>
      <Stack flex={1}>
        <ListRow title={what} subtitle={format.day(day)} />
      </Stack>
      <IconButton
        testID={`change-undo-${type}`}
        icon="trash"
        label={`${t('common.delete')}: ${message}`}
        onPress={takeBack}
      />
    </Row>
  );
}

export function ChangesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const situation = useSituation();
  const reported = reportedChanges(situation);
  return (
    <Page testID="changes">
      <Card>
        {changesOffered(situation).map((name) => (
          <ListRow
            key={name}
            testID={`change-${name}`}
            icon={ICONS[name]}
            title={t(`changes.names.${name}`)}
            onPress={() => go('Change', { name })}
          />
        ))}
      </Card>
      {reported.length > 0 ? (
        <Card testID="changes-reported">
          <Text variant="subheading">{t('changes.reportedTitle')}</Text>
          {reported.map((change) => (
            <Reported key={change.id} change={change} />
          ))}
        </Card>
      ) : null}
    </Page>
  );
}
