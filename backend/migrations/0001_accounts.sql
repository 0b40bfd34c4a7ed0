-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_provider text NOT NULL CHECK (auth_provider IN ('google', 'apple')),
  -- The `sub` claim of the provider's identity token.
  subject text NOT NULL,
  display_name text,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (auth_provider, subject)
);

-- One row per sign-in, holding SHA-256 hashes. The previous token stays valid until the current
-- one is first used, so a lost response to a refresh signs nobody out.
CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  previous_token_hash bytea UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (user_id);

-- Apple's own refresh tokens, kept only to revoke them when the account is deleted.
-- iOS and Android sign in under different client ids.
CREATE TABLE apple_grants (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  refresh_token text NOT NULL,
  PRIMARY KEY (user_id, client_id)
);

-- rate-limiter-flexible defines the first three columns. The table is unlogged, so that counting
-- a request waits for no disk write; a database crash resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  -- Milliseconds since the Unix epoch.
  expire bigint,
  -- Deletes an account's counters with the account.
  user_id uuid GENERATED ALWAYS AS (substring(key FROM '^[^:]+:user:(.+)$')::uuid) STORED
    REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON rate_limits (user_id);

-- Down Migration

DROP TABLE rate_limits, apple_grants, refresh_tokens, users;
