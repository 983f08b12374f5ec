import { useTranslation } from 'react-i18next';
import { Card, ListRow, Notice } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useFacts } from '../../hooks/useFacts';
import { useGo } from '../../hooks/useGo';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Page } from '../../templates/Page';

export default function MoreScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { user } = useSession();
  const { state } = useSyncStatus();
  const { profile, payments } = useFacts();
  const paysPatent = profile.status === 'patent' || payments.length > 0;
  return (
    <Page title={t('common.tabs.More')} subtitle={user?.login} header={<SyncBadge state={state} />}>
      <Card>
        {paysPatent ? (
          <ListRow
            testID="row-Payment"
            icon="wallet"
            title={t('payment.title')}
            onPress={() => go('Payment')}
          />
        ) : null}
        <ListRow testID="row-Checks" icon="shield" title={t('checks.title')} onPress={() => go('Checks')} />
        <ListRow
          testID="row-Assistant"
          icon="chat"
          title={t('assistant.title')}
          onPress={() => go('Assistant')}
        />
        <ListRow testID="row-Share" icon="qrCode" title={t('share.title')} onPress={() => go('Share')} />
        <ListRow testID="row-Forms" icon="form" title={t('forms.title')} onPress={() => go('Forms')} />
        <ListRow testID="row-Photo" icon="portrait" title={t('photo.title')} onPress={() => go('Photo')} />
        <ListRow testID="row-Cv" icon="cv" title={t('cv.title')} onPress={() => go('Cv')} />
        <ListRow testID="row-Stay" icon="calendar" title={t('stay.title')} onPress={() => go('Stay')} />
        <ListRow
          testID="row-Settings"
          icon="settings"
          title={t('common.settings')}
          onPress={() => go('Settings')}
        />
      </Card>
      <Notice text={t('common.privateService')} />
    </Page>
  );
}
