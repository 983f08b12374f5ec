import { useTranslation } from 'react-i18next';
import { CHECK_KINDS, missingValues } from '../../../domain/checks/index.js';
import { Notice, Text } from '../../components/kit';
import { useSituation } from '../../hooks/situation/useSituation';
import { useServerAnswer } from '../../hooks/server/useServerAnswer';
import { useServerConfig } from '../../hooks/server/useServerConfig';
import { Deferred } from '../../templates/Deferred';
import { Page } from '../../templates/Page';
import { StandInChoice } from '../../components/StandInChoice';
import { CheckCard } from './CheckCard';
import { MissingValues } from './MissingValues';

export function ChecksScreen() {
  const { t } = useTranslation();
  const situation = useSituation();
  const lastKnown = useServerConfig();
  const { answer, error, askAgain } = useServerAnswer('/config');
  const hasGateway = (answer ?? lastKnown).providers?.registers !== false;
  const kinds = CHECK_KINDS.filter(
    (kind) => kind !== 'patentValidity' || situation.profile.status === 'patent',
  );
  return (
    <Page testID="checks-screen">
      {error ? <Notice testID="checks-offline" tone="warning" text={t('checks.offline')} /> : null}
      {hasGateway ? (
        <Text tone="muted">{t('checks.intro')}</Text>
      ) : (
        <Notice testID="checks-notConfigured" text={t('checks.notConfigured')} />
      )}
      <MissingValues missing={missingValues(kinds, situation)} situation={situation} />
      <StandInChoice provider="registers" />
      <Deferred after={2}>
        {kinds.map((kind) => (
          <CheckCard key={kind} {...{ kind, situation, hasGateway }} onAsked={askAgain} />
        ))}
        <Text variant="caption" tone="muted">
          {t('common.privateService')}
        </Text>
      </Deferred>
    </Page>
  );
}
