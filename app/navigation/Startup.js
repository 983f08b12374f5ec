import { useCallback, useEffect, useState } from 'react';
import { Spinner } from '../components/kit';
import { ServicesContext } from '../hooks/useServices';
import { afterPaint } from '../utils/scheduling';
import { CrashGuard } from './CrashGuard';
import { FailureScreen } from './FailureScreen';
import { loadStoredLanguage, noteFirstScreen } from './launch';
import { prepareScreens } from './prepareScreens';
import { restartApp } from './restartApp';

/** Opens the local store and the worker's language, then shows the app. */
export function Startup({ openServices, children }) {
  const [{ services, error }, setOutcome] = useState({});

  const start = useCallback(async () => {
    // The language loads even when the store fails, so that the failure can be read.
    const [opened, texts] = await Promise.allSettled([openServices(), loadStoredLanguage()]);
    setOutcome({ services: opened.value, error: opened.reason ?? texts.reason });
  }, [openServices]);

  useEffect(() => {
    start();
  }, [start]);

  useEffect(() => {
    if (!services) return;
    afterPaint(() => {
      noteFirstScreen();
      prepareScreens();
    });
  }, [services]);

  if (error) return <FailureScreen error={error} onRetry={() => restartApp(start)} />;
  if (!services) return <Spinner />;
  return (
    <ServicesContext value={services}>
      <CrashGuard>{children}</CrashGuard>
    </ServicesContext>
  );
}
