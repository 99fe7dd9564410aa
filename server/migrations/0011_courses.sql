-- A row takes a new revision whenever a device sends it. A sync cursor is the last revision received.
CREATE SEQUENCE course_revisions;

-- A timestamp without time zone is a wall-clock time on the customer's device.
CREATE TABLE courses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  product_id integer REFERENCES products,
  title text NOT NULL CHECK (title <> ''),
  dose text NOT NULL,
  times_of_day text[] NOT NULL CHECK (cardinality(times_of_day) > 0),
  start_date date NOT NULL,
  days integer NOT NULL CHECK (days BETWEEN 1 AND 365),
  past_schedules jsonb NOT NULL,
  deleted_at timestamp,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL DEFAULT nextval('course_revisions'),
  PRIMARY KEY (user_id, id)
);

CREATE TABLE dose_events (
  user_id uuid NOT NULL,
  course_id text NOT NULL,
  scheduled_at timestamp NOT NULL,
  state text NOT NULL CHECK (state IN ('pending', 'taken', 'skipped')),
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL DEFAULT nextval('course_revisions'),
  PRIMARY KEY (user_id, course_id, scheduled_at),
  FOREIGN KEY (user_id, course_id) REFERENCES courses ON DELETE CASCADE
);

CREATE INDEX ON dose_events (user_id, revision);
