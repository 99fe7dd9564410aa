CREATE TABLE loyalty_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  barcode text NOT NULL UNIQUE,
  paid_total_kopecks bigint NOT NULL DEFAULT 0 CHECK (paid_total_kopecks >= 0)
);

CREATE TABLE bonus_transactions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES loyalty_cards ON DELETE CASCADE,
  amount bigint NOT NULL CHECK (amount <> 0),
  reason text NOT NULL,
  order_id uuid REFERENCES orders,
  expires_on date,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, reason)
);

CREATE INDEX ON bonus_transactions (card_id, id);

CREATE TABLE bonus_lots (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES loyalty_cards ON DELETE CASCADE,
  remaining bigint NOT NULL CHECK (remaining >= 0),
  -- The last Moscow date on which the lot can be spent.
  expires_on date NOT NULL
);

CREATE INDEX ON bonus_lots (card_id);
CREATE INDEX ON bonus_lots (card_id, expires_on, id) INCLUDE (remaining) WHERE remaining > 0;

-- What a debit took from each lot, so that a refund can return it.
CREATE TABLE bonus_lot_debits (
  transaction_id bigint NOT NULL REFERENCES bonus_transactions ON DELETE CASCADE,
  lot_id bigint NOT NULL REFERENCES bonus_lots ON DELETE CASCADE,
  amount bigint NOT NULL CHECK (amount > 0),
  PRIMARY KEY (transaction_id, lot_id)
);

CREATE INDEX ON bonus_lot_debits (lot_id);
