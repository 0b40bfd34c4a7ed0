-- Up Migration

-- A push locks its account's row until it commits, so change numbers become
-- visible in ascending order and a cursor cannot skip one.
CREATE TABLE sync_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  change_number bigint NOT NULL DEFAULT 0,
  commit_id uuid
);

-- One row per push that changed something. A cursor names a commit, so a
-- cursor issued after the backup that the database was restored from is unknown.
CREATE TABLE sync_commits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- A replayed push must clamp a future timestamp to the same value as before.
CREATE TABLE clamped_timestamps (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  pushed_time timestamptz NOT NULL,
  clamped_time timestamptz NOT NULL,
  PRIMARY KEY (user_id, pushed_time)
);

-- Records arrive in any order, so the only foreign key of a record is its account.

CREATE TABLE books (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 500),
  authors text[] NOT NULL CHECK (cardinality(authors) <= 20),
  isbn text,
  cover_url text,
  format text NOT NULL CHECK (format IN ('paperback', 'hardcover', 'ebook', 'pdf')),
  category text NOT NULL CHECK (char_length(category) <= 500),
  total_pages integer NOT NULL CHECK (total_pages BETWEEN 1 AND 50000),
  current_page integer NOT NULL CHECK (current_page BETWEEN 0 AND total_pages),
  current_percent integer CHECK (current_percent BETWEEN 0 AND 100),
  progress_updated_at timestamptz,
  progress_unit text CHECK (progress_unit IN ('pages', 'percent')),
  status text NOT NULL CHECK (status IN ('reading', 'finished', 'archived')),
  last_opened_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON books (user_id, change_number);

CREATE TABLE chapters (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  book_id uuid NOT NULL,
  index integer NOT NULL CHECK (index BETWEEN 0 AND 500),
  title text NOT NULL CHECK (char_length(title) <= 200),
  completed boolean NOT NULL,
  completed_at timestamptz,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON chapters (user_id, change_number);
CREATE INDEX ON chapters (user_id, book_id);

CREATE TABLE notes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  book_id uuid NOT NULL,
  chapter_id uuid,
  session_id uuid,
  kind text NOT NULL CHECK (kind IN ('chapter', 'takeaway', 'session')),
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 10000),
  ai_summary text CHECK (char_length(ai_summary) BETWEEN 1 AND 10000),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON notes (user_id, change_number);
CREATE INDEX ON notes (user_id, book_id);

-- Earlier texts of a note, by hash. They distinguish the replay of a push that
-- was since edited from a conflicting edit, whose text must be kept.
CREATE TABLE replaced_note_versions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  note_id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  text_hash bytea NOT NULL,
  PRIMARY KEY (user_id, note_id, updated_at),
  FOREIGN KEY (user_id, note_id) REFERENCES notes (user_id, id) ON DELETE CASCADE
);

CREATE TABLE reading_windows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL CHECK (id = slot),
  change_number bigint NOT NULL,
  slot text NOT NULL CHECK (slot IN ('morning', 'afternoon', 'evening')),
  start_min integer NOT NULL CHECK (start_min BETWEEN 0 AND 1439),
  end_min integer NOT NULL CHECK (end_min BETWEEN 0 AND 1439),
  enabled boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- An open session stays on its device, so `state` has only the closed states.
CREATE TABLE sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  book_id uuid NOT NULL,
  planned_min integer NOT NULL CHECK (planned_min BETWEEN 10 AND 180),
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  start_page integer NOT NULL CHECK (start_page BETWEEN 0 AND 50000),
  end_page integer CHECK (end_page BETWEEN 0 AND 50000),
  state text NOT NULL CHECK (state IN ('confirmed', 'abandoned', 'emergencyUnlocked')),
  focus_score integer CHECK (focus_score BETWEEN 0 AND 100),
  comprehension_score integer CHECK (comprehension_score BETWEEN 0 AND 100),
  ai_feedback text,
  note_id uuid,
  local_date date NOT NULL,
  daily_target_min integer NOT NULL CHECK (daily_target_min BETWEEN 5 AND 240),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON sessions (user_id, change_number);

CREATE TABLE reviews (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  recall_count integer NOT NULL CHECK (recall_count BETWEEN 0 AND 100),
  reviewed_date date NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON reviews (user_id, change_number);

CREATE TABLE deletions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  change_number bigint NOT NULL,
  record_type text NOT NULL CHECK (record_type IN ('book', 'chapter', 'note')),
  deleted_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id, record_type)
);
CREATE INDEX ON deletions (user_id, change_number);

-- An account has no row until a device pushes settings.
CREATE TABLE user_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  change_number bigint NOT NULL,
  daily_target_min integer NOT NULL CHECK (daily_target_min BETWEEN 5 AND 240),
  timezone text NOT NULL,
  analytics_opt_in boolean NOT NULL,
  updated_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE user_settings, deletions, reviews, sessions, reading_windows,
  replaced_note_versions, notes, chapters, books, clamped_timestamps,
  sync_commits, sync_counters;
