CREATE TABLE categories (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  parent_id integer REFERENCES categories,
  name text NOT NULL,
  UNIQUE NULLS NOT DISTINCT (parent_id, name)
);

CREATE TABLE products (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  sku text NOT NULL UNIQUE,
  name text NOT NULL,
  manufacturer text,
  active_ingredient text,
  form text,
  dosage text,
  pack_size text,
  category_id integer REFERENCES categories,
  rx boolean NOT NULL,
  pickup_only boolean NOT NULL DEFAULT false,
  price_kopecks bigint NOT NULL CHECK (price_kopecks >= 0),
  description text,
  images text[] NOT NULL DEFAULT '{}',
  active boolean NOT NULL DEFAULT true
);
