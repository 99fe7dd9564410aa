CREATE TYPE order_status AS ENUM (
  'placed', 'assembling', 'ready', 'courier', 'completed', 'cancelled', 'expired'
);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY (START WITH 10001) UNIQUE,
  -- Account deletion clears user_id and the other columns that identify the customer.
  user_id uuid REFERENCES users,
  idempotency_key text,
  customer_name text,
  customer_phone text,
  type text NOT NULL CHECK (type IN ('pickup', 'delivery')),
  status order_status NOT NULL,
  active boolean GENERATED ALWAYS AS (status IN ('placed', 'assembling', 'ready', 'courier')) STORED,
  pharmacy_id integer NOT NULL REFERENCES pharmacies,
  pharmacy_name text NOT NULL,
  pharmacy_address text NOT NULL,
  -- No foreign key: the saved address may be deleted, and `address` is the order's copy.
  address_id uuid,
  address jsonb,
  slot_start timestamptz CHECK ((slot_start IS NOT NULL) = (type = 'delivery')),
  coupon_code text,
  subtotal_kopecks bigint NOT NULL,
  savings_kopecks bigint NOT NULL,
  discount_kopecks bigint NOT NULL CHECK (discount_kopecks >= 0),
  bonus_spent bigint NOT NULL CHECK (bonus_spent >= 0),
  total_kopecks bigint NOT NULL CHECK (total_kopecks >= 0),
  bonus_accrual bigint NOT NULL,
  pickup_code text,
  ready_until timestamptz,
  cancellation_reason text,
  created_at timestamptz NOT NULL,
  UNIQUE (idempotency_key, user_id),
  CHECK (total_kopecks = subtotal_kopecks - discount_kopecks - bonus_spent * 100),
  CHECK (user_id IS NOT NULL OR NOT active)
);

CREATE INDEX ON orders (user_id, number);
CREATE INDEX ON orders (pharmacy_id, number);
CREATE INDEX ON orders (customer_phone);
CREATE INDEX ON orders (user_id, number) WHERE active;
CREATE INDEX ON orders (pharmacy_id, number) WHERE active;
CREATE INDEX ON orders (number) WHERE active;
CREATE INDEX ON orders (ready_until) WHERE status = 'ready';

CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders,
  line_index integer NOT NULL,
  product_id integer NOT NULL REFERENCES products,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 99),
  price_kopecks bigint NOT NULL,
  regular_price_kopecks bigint NOT NULL,
  name text NOT NULL,
  form text,
  dosage text,
  pack_size text,
  rx boolean NOT NULL,
  PRIMARY KEY (order_id, line_index)
);

CREATE TABLE order_status_history (
  order_id uuid NOT NULL REFERENCES orders,
  status order_status NOT NULL,
  actor text NOT NULL CHECK (actor IN ('customer', 'staff', 'system')),
  -- The id of a staff account or token, as in staff_actions.
  staff_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, status)
);
