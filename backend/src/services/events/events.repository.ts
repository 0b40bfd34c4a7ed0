import type { AnalyticsEvent } from '@reading-focus/domain/api/events';
import type { Pool } from 'pg';

export async function insertEvent(
  pool: Pool,
  event: AnalyticsEvent,
): Promise<void> {
  await pool.query(
    `INSERT INTO analytics_events (name, screen, occurred_at)
     VALUES ($1, $2, date_trunc('hour', $3::timestamptz, 'UTC'))`,
    [event.name, event.screen, event.ts],
  );
}
