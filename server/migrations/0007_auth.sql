CREATE TABLE one_time_codes (
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'deletion')),
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- A session holds the pair that was last refreshed and that pair's unused successors.
CREATE TABLE session_tokens (
  access_token_hash bytea PRIMARY KEY,
  refresh_token_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  access_expires_at timestamptz NOT NULL,
  refreshed boolean NOT NULL DEFAULT false
);

CREATE INDEX ON session_tokens (session_id);

CREATE TYPE staff_role AS ENUM ('admin', 'pharmacist', 'pos');

CREATE TABLE staff_accounts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  role staff_role NOT NULL,
  pharmacy_id integer REFERENCES pharmacies
);

-- A revoked token keeps its row, so that staff_actions can still name it.
CREATE TABLE staff_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  name text NOT NULL,
  role staff_role NOT NULL,
  pharmacy_id integer REFERENCES pharmacies,
  revoked boolean NOT NULL DEFAULT false
);
