-- Up Migration

-- Anonymous by design: no column identifies an account, a device or an address.
CREATE TABLE analytics_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  screen text NOT NULL,
  -- Truncated to the hour. An exact time would match the timestamps of a synced session.
  occurred_at timestamptz NOT NULL
);
CREATE INDEX ON analytics_events (occurred_at);

-- Down Migration

DROP TABLE analytics_events;
