CREATE TABLE loyalty_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  barcode text NOT NULL UNIQUE,
  paid_total_kopecks bigint NOT NULL DEFAULT 0 CHECK (paid_total_kopecks >= 0)
);

CREATE TABLE pos_purchases (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES loyalty_cards ON DELETE CASCADE,
  pharmacy_id integer NOT NULL REFERENCES pharmacies,
  receipt_id text NOT NULL,
  subtotal_kopecks bigint NOT NULL,
  bonus_spent bigint NOT NULL CHECK (bonus_spent >= 0),
  total_kopecks bigint NOT NULL CHECK (total_kopecks = subtotal_kopecks - bonus_spent * 100),
  bonus_accrual bigint NOT NULL,
  -- The card's balance after the purchase, so that a retry gets an identical response.
  balance bigint NOT NULL CHECK (balance >= 0),
  created_at timestamptz NOT NULL,
  UNIQUE (pharmacy_id, receipt_id)
);

CREATE INDEX ON pos_purchases (card_id);

CREATE TABLE bonus_transactions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES loyalty_cards ON DELETE CASCADE,
  amount bigint NOT NULL CHECK (amount <> 0),
  type text NOT NULL CHECK (type IN ('accrual', 'payment', 'refund', 'expiry', 'adjustment')),
  reason text CHECK ((reason IS NOT NULL) = (type = 'adjustment')),
  order_id uuid REFERENCES orders,
  purchase_id bigint REFERENCES pos_purchases ON DELETE CASCADE,
  idempotency_key text,
  expires_on date,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, type),
  UNIQUE (purchase_id, type)
);

CREATE INDEX ON bonus_transactions (card_id, created_at, id);
CREATE UNIQUE INDEX ON bonus_transactions (card_id, idempotency_key) WHERE idempotency_key IS NOT NULL;

-- Credits with one expiry date are interchangeable and share a row, so a balance is the
-- sum of at most one row per day, whatever the number of transactions.
CREATE TABLE bonus_lots (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id uuid NOT NULL REFERENCES loyalty_cards ON DELETE CASCADE,
  remaining bigint NOT NULL CHECK (remaining >= 0),
  -- The last Moscow date on which the lot can be spent.
  expires_on date NOT NULL,
  expiry_warned boolean NOT NULL DEFAULT false,
  UNIQUE (card_id, expires_on)
);

-- The queues of the expiry job and of the warning job.
CREATE INDEX ON bonus_lots (expires_on) WHERE remaining > 0;
CREATE INDEX ON bonus_lots (expires_on) WHERE remaining > 0 AND NOT expiry_warned;

-- What a debit took from each lot, so that a refund can return it.
CREATE TABLE bonus_lot_debits (
  transaction_id bigint NOT NULL REFERENCES bonus_transactions ON DELETE CASCADE,
  lot_id bigint NOT NULL REFERENCES bonus_lots ON DELETE CASCADE,
  amount bigint NOT NULL CHECK (amount > 0),
  PRIMARY KEY (transaction_id, lot_id)
);

CREATE INDEX ON bonus_lot_debits (lot_id);
