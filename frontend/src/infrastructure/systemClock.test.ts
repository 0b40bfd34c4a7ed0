import { timeZoneSchema } from '@reading-focus/domain/time';
import { systemClock } from './systemClock';

test('reports a time zone that the server accepts', () => {
  expect(timeZoneSchema.safeParse(systemClock.getTimeZone()).success).toBe(
    true,
  );
});
