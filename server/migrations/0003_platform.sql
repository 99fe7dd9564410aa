CREATE TABLE mail_outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  template text NOT NULL,
  parameters jsonb NOT NULL,
  -- Bulk mail is sent only when no other mail is due.
  is_bulk boolean NOT NULL DEFAULT false,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON mail_outbox (is_bulk, next_attempt_at, id);
CREATE INDEX ON mail_outbox (user_id);

CREATE TABLE staff_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The id of an account or of a staff token. No foreign key: the record outlives both.
  staff_id uuid NOT NULL,
  action text NOT NULL,
  entity_id text,
  created_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- @socket.io/postgres-adapter defines these columns.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
