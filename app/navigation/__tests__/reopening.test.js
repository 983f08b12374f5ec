import { render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { createServices } from '../../services/createServices';

jest.mock('../../config/apiUrl', () => ({ apiUrl: () => 'http://127.0.0.1' }));
jest.mock('../../services/createServices', () => ({ createServices: jest.fn() }));

test('a window that Android opens again shares the running services, unless they failed to open', async () => {
  const real = jest.requireActual('../../services/createServices');
  const services = await real.createServices({ adapter: () => Promise.reject(new Error('No signal')) });
  createServices.mockRejectedValueOnce(new Error('The store is busy')).mockResolvedValue(services);

  for (const firstSight of ['failure', 'language-en', 'language-en']) {
    render(<App />);
    await screen.findByTestId(firstSight);
    screen.unmount();
  }
  services.stop();
  expect(createServices).toHaveBeenCalledTimes(2);
});
