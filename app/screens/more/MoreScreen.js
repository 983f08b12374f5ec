import { useTranslation } from 'react-i18next';
import { Card, ListRow, Notice } from '../../components/kit';
import { SyncBadge } from '../../components/SyncBadge';
import { useSituation } from '../../hooks/situation/useSituation';
import { useGo } from '../../hooks/useGo';
import { useSession } from '../../hooks/account/useSession';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { Section } from '../../components/Section';

export default function MoreScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { user } = useSession();
  const { state } = useSyncStatus();
  const { profile, payments } = useSituation();
  const paysPatent = profile.status === 'patent' || payments.length > 0;
  const row = (route, icon, titleKey) => (
    <ListRow testID={`row-${route}`} icon={icon} title={t(titleKey)} onPress={() => go(route)} />
  );
  return (
    <Page title={t('common.tabs.More')} subtitle={user?.login} header={<SyncBadge state={state} />}>
      <Card paddingVertical="$sm">
        {row('Assistant', 'chat', 'assistant.title')}
        {row('Help', 'info', 'assistant.help')}
        {row('Settings', 'settings', 'common.settings')}
      </Card>
      <Section title={t('common.more.rightToWork')}>
        <Card paddingVertical="$sm">
          {paysPatent ? row('Payment', 'wallet', 'payment.title') : null}
          {row('Checks', 'shield', 'checks.title')}
          {row('Stay', 'calendar', 'stay.title')}
        </Card>
      </Section>
      <Deferred>
        <Section title={t('common.more.paperwork')}>
          <Card paddingVertical="$sm">
            {row('Share', 'qrCode', 'share.title')}
            {row('Forms', 'form', 'forms.title')}
            {row('Photo', 'portrait', 'photo.title')}
            {row('Cv', 'cv', 'cv.title')}
          </Card>
        </Section>
        <Notice text={t('common.privateService')} />
      </Deferred>
    </Page>
  );
}
