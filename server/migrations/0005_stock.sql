-- No foreign keys: their checks triple the time of a bulk insert, every write looks its ids up,
-- and pharmacies and products are deactivated, never deleted.
CREATE TABLE stock (
  pharmacy_id integer NOT NULL,
  product_id integer NOT NULL,
  price_kopecks bigint NOT NULL CHECK (price_kopecks >= 0),
  updated_at timestamptz NOT NULL,
  qty integer NOT NULL CHECK (qty >= 0),
  PRIMARY KEY (pharmacy_id, product_id) INCLUDE (qty, price_kopecks)
);

CREATE INDEX ON stock (product_id) INCLUDE (pharmacy_id, qty);

-- Separate from stock, so that checkout never waits for an import's row locks.
CREATE TABLE stock_reservations (
  pharmacy_id integer NOT NULL,
  product_id integer NOT NULL,
  qty integer NOT NULL CHECK (qty >= 0),
  PRIMARY KEY (pharmacy_id, product_id)
);

-- An import confirms all of a pharmacy's stock, but rewrites only the rows that differ.
CREATE TABLE stock_imports (
  pharmacy_id integer PRIMARY KEY REFERENCES pharmacies,
  imported_at timestamptz NOT NULL
);

CREATE VIEW available_stock AS
SELECT
  stock.pharmacy_id,
  stock.product_id,
  greatest(stock.qty - coalesce(stock_reservations.qty, 0), 0) AS qty,
  stock.price_kopecks,
  greatest(stock.updated_at, stock_imports.imported_at) AS updated_at
FROM stock
LEFT JOIN stock_reservations USING (pharmacy_id, product_id)
LEFT JOIN stock_imports USING (pharmacy_id);
