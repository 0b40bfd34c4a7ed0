import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressButtons,
  renderApp,
} from '../support/renderApp';

jest.useFakeTimers();

test('a price that fails to load can be retried', async () => {
  const { services } = createTestServices();
  jest
    .spyOn(services.billing, 'getOffer')
    .mockRejectedValueOnce(new Error('Injected store failure'));
  await renderApp(services);

  await pressButtons('Settings', /^Subscription/, /Retry/);

  expect(
    screen.getByRole('button', { name: 'Subscribe · $3.99 a month' }),
  ).toBeEnabled();
});
