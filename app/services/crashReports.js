let reporter = null;

/** Keeps only where the code failed: messages, requests and breadcrumbs can quote what a worker typed. */
export function withoutPersonalData({
  event_id,
  timestamp,
  platform,
  level,
  release,
  dist,
  debug_meta,
  exception,
}) {
  const values = exception?.values?.map(({ type, stacktrace }) => ({ type, stacktrace }));
  return { event_id, timestamp, platform, level, release, dist, debug_meta, exception: { values } };
}

export async function startCrashReports(dsn) {
  if (!dsn) return;
  reporter = await import('@sentry/react-native');
  reporter.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // Native crash reports would bypass beforeSend.
    enableNativeCrashHandling: false,
    beforeSend: withoutPersonalData,
  });
}

export function reportCrash(error) {
  reporter?.captureException(error);
}
