import { act, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import App from '../../App';
import { createServices } from '../services/createServices';

const noSignal = (config) => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
const running = [];

afterEach(() => {
  running.splice(0).forEach((services) => services.stop());
  jest.useRealTimers();
});

/** Renders the whole app. With a `profile` a worker is signed in; without an `adapter` there is no network. */
export async function renderApp({ profile, records = [], language = 'en', now, adapter = noSignal } = {}) {
  if (now) jest.useFakeTimers({ now: new Date(now), advanceTimers: true });
  const services = await createServices({ apiUrl: 'http://127.0.0.1', adapter });
  running.push(services);
  if (language) await services.settings.update({ language, disclaimerAcceptedAt: new Date().toISOString() });
  if (profile) {
    const user = { id: '00000000-0000-4000-8000-000000000001', login: 'worker' };
    await services.session.adopt({ accessToken: 'access', refreshToken: 'refresh', user });
    await services.session
      .get()
      .account.records.saveAll([{ kind: 'user', id: 'profile', body: profile }, ...records]);
  }
  render(<App openServices={async () => services} />);
  await act(async () => {});
  if (profile) await screen.findByTestId('tab-Home');
  return { services };
}
