-- Bulk mail is sent only when no other mail is due.
ALTER TABLE mail_outbox ADD COLUMN is_bulk boolean NOT NULL DEFAULT false;

DROP INDEX mail_outbox_next_attempt_at_id_idx;
CREATE INDEX ON mail_outbox (is_bulk, next_attempt_at, id);
