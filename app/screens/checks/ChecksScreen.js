import { useTranslation } from 'react-i18next';
import { CHECK_KINDS } from '../../../domain/checks/index.js';
import { Notice, Text } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { useServerAnswer } from '../../hooks/useServerAnswer';
import { useServerConfig } from '../../hooks/useServerConfig';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { StandInChoice } from '../demo/StandInChoice';
import { CheckCard } from './CheckCard';

export function ChecksScreen() {
  const { t } = useTranslation();
  const facts = useFacts();
  const lastKnown = useServerConfig();
  const { answer, error, askAgain } = useServerAnswer('/config');
  const hasGateway = (answer ?? lastKnown).providers?.registers !== false;
  const kinds = CHECK_KINDS.filter((kind) => kind !== 'patentValidity' || facts.profile.status === 'patent');
  return (
    <Page testID="checks-screen">
      {error ? <Notice testID="checks-offline" tone="warning" text={t('checks.offline')} /> : null}
      {hasGateway ? (
        <Text tone="muted">{t('checks.intro')}</Text>
      ) : (
        <Notice testID="checks-notConfigured" text={t('checks.notConfigured')} />
      )}
      <StandInChoice provider="registers" />
      <Deferred after={2}>
        {kinds.map((kind) => (
          <CheckCard key={kind} {...{ kind, facts, hasGateway }} onAsked={askAgain} />
        ))}
        <Text variant="caption" tone="muted">
          {t('common.privateService')}
        </Text>
      </Deferred>
    </Page>
  );
}
