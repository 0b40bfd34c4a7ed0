import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  NOTE,
  openCheckIn,
  pressButtons,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

import * as bookRow from '../../../frontend/src/components/BookRow';
import * as groupedList from '../../../frontend/src/components/GroupedList';
import * as screenFrames from '../../../frontend/src/components/Screen';

jest.useFakeTimers();

// Every screen renders one of the two frames, and every list a `GroupedList`.
const renderSpies = [
  jest.spyOn(screenFrames, 'Screen'),
  jest.spyOn(screenFrames, 'ScrollScreen'),
  jest.spyOn(groupedList, 'GroupedList'),
  jest.spyOn(bookRow, 'BookRow'),
];

function listRenderCounts() {
  return renderSpies.map(spy => spy.mock.calls.length);
}

beforeEach(async () => {
  await renderApp();
  for (const tab of ['Library', 'History', 'Locked apps', 'Home']) {
    await pressControl('tab', tab);
  }
  expect(listRenderCounts()).not.toContain(0);
});

test('a countdown tick re-renders no screen and no list', async () => {
  await pressButtons(/^Start session/, 'Start reading');
  await advanceTime(1_000);
  const expectedCounts = listRenderCounts();

  await advanceTime(3_500);

  expect(screen.getByText('19:56')).toBeOnTheScreen();
  expect(listRenderCounts()).toEqual(expectedCounts);
});

test('a keystroke in the note re-renders no screen and no list', async () => {
  await openCheckIn();
  const expectedCounts = listRenderCounts();

  await typeText('Your note', `${NOTE}!`);

  expect(screen.getByDisplayValue(`${NOTE}!`)).toBeOnTheScreen();
  expect(listRenderCounts()).toEqual(expectedCounts);
});
