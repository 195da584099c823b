export const INITIAL_SCHEMA = `
CREATE TABLE clips (
  id TEXT PRIMARY KEY,
  fingerprint TEXT,
  recorded_at TEXT NOT NULL,
  duration_sec REAL NOT NULL,
  width INTEGER,
  height INTEGER,

  session_date TEXT NOT NULL,
  is_date_estimated INTEGER NOT NULL DEFAULT 0,
  is_pr INTEGER NOT NULL DEFAULT 0,
  is_favorite INTEGER NOT NULL DEFAULT 0,
  liked INTEGER NOT NULL DEFAULT 0,
  weight REAL,
  weight_unit TEXT,
  weight_kg REAL AS (CASE weight_unit WHEN 'lb' THEN weight / 2.20462 ELSE weight END) STORED,
  reps INTEGER,
  note TEXT NOT NULL DEFAULT '',
  note_search_key TEXT NOT NULL DEFAULT '',
  trim_start_sec REAL,
  trim_end_sec REAL,

  local_asset_id TEXT,
  local_file_path TEXT,
  local_availability TEXT NOT NULL DEFAULT 'otherDevice',
  thumbnail_path TEXT,
  is_thumbnail_stale INTEGER NOT NULL DEFAULT 0,
  backup_state TEXT NOT NULL DEFAULT 'local',
  backup_failure_code TEXT,

  exists_on_server INTEGER NOT NULL DEFAULT 0,
  cloud_state TEXT NOT NULL DEFAULT 'none',
  shared INTEGER NOT NULL DEFAULT 0,
  is_shared_directly INTEGER NOT NULL DEFAULT 0,
  shared_at TEXT,
  moderation_state TEXT NOT NULL DEFAULT 'visible'
) STRICT;

CREATE INDEX clips_by_session ON clips (session_date, recorded_at, id);
CREATE INDEX pr_clips_by_session ON clips (session_date, recorded_at, id) WHERE is_pr = 1;
CREATE INDEX favorite_clips_by_session ON clips (session_date, recorded_at, id) WHERE is_favorite = 1;
CREATE INDEX clips_by_weight ON clips (weight_kg, recorded_at, id);
CREATE INDEX clips_by_reps ON clips (reps, weight_kg);
CREATE INDEX clips_by_fingerprint ON clips (fingerprint);
CREATE INDEX clips_by_local_asset ON clips (local_asset_id);
CREATE INDEX clips_by_backup_state ON clips (backup_state, session_date, recorded_at, id);
CREATE INDEX shared_clips_by_backup_state ON clips (backup_state) WHERE shared = 1;
CREATE INDEX unavailable_queued_clips ON clips (backup_state)
  WHERE backup_state = 'queued' AND local_availability != 'available';
CREATE INDEX local_only_clips ON clips (recorded_at) WHERE exists_on_server = 0;
CREATE INDEX clips_by_availability ON clips (local_availability, is_thumbnail_stale);

CREATE TRIGGER mark_thumbnail_stale AFTER UPDATE OF trim_start_sec, trim_end_sec, duration_sec ON clips
WHEN (NEW.trim_start_sec, NEW.trim_end_sec, NEW.duration_sec)
  IS NOT (OLD.trim_start_sec, OLD.trim_end_sec, OLD.duration_sec)
BEGIN
  UPDATE clips SET is_thumbnail_stale = 1 WHERE id = NEW.id;
END;

CREATE TABLE tags (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  -- Not UNIQUE: a pull can bring a name that a pending rename also uses, until the two merge.
  name_key TEXT NOT NULL,
  search_key TEXT NOT NULL,
  built_in INTEGER NOT NULL DEFAULT 0,
  -- Increases with each use of any tag, so the order does not depend on the clock.
  last_used_sequence INTEGER NOT NULL DEFAULT 0,
  exists_on_server INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

CREATE INDEX tags_by_name ON tags (name_key);

INSERT INTO tags (id, name, name_key, search_key, built_in, exists_on_server)
SELECT column1, column2, lower(column2), lower(column2), 1, 1 FROM (VALUES
  ('00000000-0000-4000-8000-000000000001', 'Squat'),
  ('00000000-0000-4000-8000-000000000002', 'Deadlift'),
  ('00000000-0000-4000-8000-000000000003', 'Bench press'),
  ('00000000-0000-4000-8000-000000000004', 'Overhead press'),
  ('00000000-0000-4000-8000-000000000005', 'Clean'),
  ('00000000-0000-4000-8000-000000000006', 'Snatch'),
  ('00000000-0000-4000-8000-000000000007', 'Clean & jerk'),
  ('00000000-0000-4000-8000-000000000008', 'Pull-up'),
  ('00000000-0000-4000-8000-000000000009', 'Row'),
  ('00000000-0000-4000-8000-000000000010', 'Other')
);

CREATE TABLE clip_tags (
  clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  PRIMARY KEY (clip_id, tag_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX clip_tags_by_tag ON clip_tags (tag_id, clip_id);

CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  shared INTEGER NOT NULL DEFAULT 0,
  updated_at TEXT NOT NULL,
  exists_on_server INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE collection_clips (
  collection_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  clip_id TEXT NOT NULL REFERENCES clips (id) ON DELETE CASCADE,
  -- Ascending, with gaps where clips were removed.
  position INTEGER NOT NULL,
  PRIMARY KEY (collection_id, clip_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX collection_clips_by_clip ON collection_clips (clip_id);

CREATE TABLE upload_jobs (
  clip_id TEXT PRIMARY KEY REFERENCES clips (id) ON DELETE CASCADE,
  priority INTEGER NOT NULL DEFAULT 0,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  -- Milliseconds since the Unix epoch.
  next_attempt_at INTEGER NOT NULL DEFAULT 0,
  allows_mobile_data INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX upload_jobs_by_priority ON upload_jobs (priority, next_attempt_at);

CREATE TABLE outbox (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  entity_type TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  operation TEXT NOT NULL,
  payload TEXT NOT NULL
) STRICT;

CREATE INDEX outbox_by_entity ON outbox (entity_id);

CREATE TABLE sync_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  cursor INTEGER NOT NULL DEFAULT 0,
  epoch INTEGER,
  has_completed_pull INTEGER NOT NULL DEFAULT 0
) STRICT;

INSERT INTO sync_state (id) VALUES (1);

CREATE TABLE recovery_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  -- Written just before each snapshot, so a restored database knows its own age.
  snapshot_at TEXT,
  has_pending_notice INTEGER NOT NULL DEFAULT 0
) STRICT;

INSERT INTO recovery_state (id) VALUES (1);
`;
