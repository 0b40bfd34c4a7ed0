import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  openCheckIn,
  pressButtons,
  renderApp,
  typeText,
} from '../support/renderApp';

jest.useFakeTimers();

test('a scored note is saved and leads to the summary', async () => {
  await renderApp();
  await openCheckIn();

  await pressButtons('Score', 'Save');

  expect(screen.getByLabelText('Focus: 82')).toBeOnTheScreen();
});

test('low comprehension suggests re-reading and still allows Save', async () => {
  const { services } = createTestServices();
  services.backend.scoreNote = async () => ({
    focus: 50,
    comprehension: 39,
    feedback: 'Vague.',
  });
  await renderApp(services);
  await openCheckIn();

  await pressButtons('Score');

  expect(screen.getByText('Consider re-reading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a page before the start page names that page', async () => {
  await renderApp();
  await openCheckIn();

  await typeText('Page reached', '12');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That is before page 177, where you started.',
  );
});

test('the rewrite limit shows in place, without a way to the Paywall', async () => {
  await renderApp();
  await openCheckIn();

  await pressButtons('Improve summary', 'Keep my own', 'Improve summary');

  expect(
    screen.getByText("You've used today's free rewrite"),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade')).toBeNull();
});

test('Home hides the previous note while a check-in is due', async () => {
  await renderApp();
  expect(screen.getByText('Last time')).toBeOnTheScreen();
  await openCheckIn();

  await pressButtons('Back');

  expect(screen.queryByText('Last time')).toBeNull();
});
