import { reloadAppAsync } from 'expo';
import { createTimeZoneReloader } from './timeZoneReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['Europe/Paris', 0],
  ['Asia/Tokyo', 1],
])(
  'a move from Europe/Paris to %s reloads %i times',
  async (timeZone, expectedCount) => {
    const getTimeZone = jest
      .fn(() => timeZone)
      .mockReturnValueOnce('Europe/Paris');

    await createTimeZoneReloader({ getTimeZone })();

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
