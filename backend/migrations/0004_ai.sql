-- Up Migration

-- A free account's rewrites on the latest day that it asked for one.
CREATE TABLE summary_quotas (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  local_date date NOT NULL,
  summary_count integer NOT NULL DEFAULT 0,
  -- Set while a rewrite runs. It expires, so an API crash does not cost the user a rewrite.
  lease_expires_at timestamptz
);

-- Down Migration

DROP TABLE summary_quotas;
