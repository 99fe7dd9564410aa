CREATE TABLE chat_conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  last_sequence integer NOT NULL DEFAULT 0,
  last_sent_at timestamptz,
  -- The last message that the customer has seen.
  read_sequence integer NOT NULL DEFAULT 0 CHECK (read_sequence <= last_sequence),
  -- The time of the customer's first unanswered message.
  waiting_since timestamptz,
  -- Ascending order lists unanswered conversations oldest first, then the others newest first.
  sort_key bigint GENERATED ALWAYS AS (
    coalesce(
      extract(epoch FROM waiting_since AT TIME ZONE 'UTC') * 1000,
      1e14 - extract(epoch FROM last_sent_at AT TIME ZONE 'UTC') * 1000
    )
  ) STORED
);

CREATE INDEX ON chat_conversations (sort_key, id);
CREATE INDEX ON chat_conversations (waiting_since) WHERE waiting_since IS NOT NULL;

CREATE TABLE chat_attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The customer of the conversation, also when staff uploaded the image.
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  width integer NOT NULL,
  height integer NOT NULL,
  -- Null once a message uses the attachment.
  expires_at timestamptz
);

CREATE INDEX ON chat_attachments (user_id);
CREATE INDEX ON chat_attachments (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE chat_messages (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES chat_conversations ON DELETE CASCADE,
  -- Counts from 1 without gaps, so a client can detect a missed message.
  sequence integer NOT NULL,
  client_id text NOT NULL,
  sender text NOT NULL CHECK (sender IN ('user', 'agent')),
  text text NOT NULL,
  product_id integer REFERENCES products,
  attachment_id uuid REFERENCES chat_attachments ON DELETE CASCADE,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (conversation_id, sequence),
  UNIQUE (conversation_id, sent_at),
  UNIQUE (conversation_id, sender, client_id)
);

CREATE INDEX ON chat_messages (attachment_id) WHERE attachment_id IS NOT NULL;
