import * as Sentry from '@sentry/react-native';
import { startCrashReports } from '../crashReports';

test('Sentry starts only with a DSN, and its reports keep nothing personal', async () => {
  await startCrashReports(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();

  await startCrashReports('https://key@127.0.0.1/1');
  const stacktrace = { frames: [{ function: 'save', lineno: 3 }] };
  const sent = Sentry.init.mock.calls[0][0].beforeSend({
    user: { username: 'FA0012345' },
    request: { url: '/documents/FA0012345' },
    exception: { values: [{ type: 'TypeError', value: 'Bad number FA0012345', stacktrace }] },
  });
  expect(JSON.stringify(sent)).not.toContain('FA0012345');
  expect(sent.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
});
