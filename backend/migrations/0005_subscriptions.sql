-- Up Migration

-- The primary key binds a purchase to one account.
CREATE TABLE subscriptions (
  billing_provider text NOT NULL CHECK (billing_provider IN ('appStore', 'playStore')),
  purchase_token text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null when the store's last answer was that the purchase grants nothing.
  expires_at timestamptz,
  next_check_at timestamptz NOT NULL,
  PRIMARY KEY (billing_provider, purchase_token)
);
CREATE INDEX ON subscriptions (user_id);

-- Down Migration

DROP TABLE subscriptions;
