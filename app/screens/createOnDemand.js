import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PillButton, Spinner } from '../components/kit';
import { Page } from '../templates/Page';
import { evaluateWhenIdle } from '../utils/evaluateWhenIdle';

/** On a first visit, the network can go before the browser has kept all of the app. */
function NotLoaded({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Page testID="screen-not-loaded">
      <EmptyState icon="cloud" text={t('common.errors.offline')}>
        <PillButton testID="screen-retry" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}

/**
 * `onDemand(name)` is a component that shows the export `name` of the module that `importScreens` loads.
 * Not React.lazy, whose fallback stays for 300 ms on each screen even when the code is already here.
 */
export function createOnDemand(importScreens) {
  let loaded = null;
  const load = async () => (loaded = await importScreens());

  function onDemand(name, fallback = <Spinner />) {
    return function OnDemand(props) {
      const [{ screens, hasFailed }, setOutcome] = useState({ screens: loaded });
      useEffect(() => {
        if (screens || hasFailed) return;
        load().then(
          () => setOutcome({ screens: loaded }),
          () => setOutcome({ hasFailed: true }),
        );
      }, [screens, hasFailed]);
      if (hasFailed && fallback) return <NotLoaded onRetry={() => setOutcome({})} />;
      const Screen = screens?.[name];
      return Screen ? <Screen {...props} /> : fallback;
    };
  }

  return { onDemand, load, prepare: () => load().then(evaluateWhenIdle) };
}
