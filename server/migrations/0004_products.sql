CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

CREATE TABLE categories (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  parent_id integer REFERENCES categories,
  name text NOT NULL,
  -- Active products, including those of descendants.
  product_count integer NOT NULL DEFAULT 0,
  UNIQUE NULLS NOT DISTINCT (parent_id, name)
);

CREATE TABLE products (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  category_id integer REFERENCES categories,
  price_kopecks bigint NOT NULL CHECK (price_kopecks >= 0),
  rx boolean NOT NULL,
  pickup_only boolean NOT NULL,
  active boolean NOT NULL,

  -- Derived in JavaScript, so that search does not depend on the database's locale.
  index_version smallint NOT NULL,
  analogue_key uuid,
  sort_name text COLLATE "C" NOT NULL,
  name_key text COLLATE "C" NOT NULL,
  search_vector tsvector NOT NULL,

  sku text COLLATE "C" NOT NULL UNIQUE,
  name text NOT NULL,
  manufacturer text,
  active_ingredient text,
  form text,
  dosage text,
  pack_size text,
  -- GTIN-14.
  barcodes text[] NOT NULL,
  images text[] NOT NULL,
  description text
);

CREATE INDEX products_search_index ON products USING gin (search_vector) WHERE active;
CREATE INDEX ON products (sort_name, id) INCLUDE (category_id, rx, price_kopecks) WHERE active;
CREATE INDEX ON products (name_key, id) WHERE active;
CREATE INDEX ON products (category_id) WHERE active;
CREATE INDEX ON products (analogue_key) WHERE active AND analogue_key IS NOT NULL;

-- Every product listing excludes the stock of these few pharmacies.
CREATE INDEX ON pharmacies (id) WHERE NOT active;

-- The words and whole names that a misspelled query may be corrected to.
CREATE TABLE search_vocabulary (
  letter_mask bit(32) NOT NULL,
  key_length integer NOT NULL,
  product_count integer NOT NULL,
  is_name boolean NOT NULL,
  phonetic_key text COLLATE "C" NOT NULL,
  phrase text COLLATE "C" NOT NULL
);

CREATE INDEX ON search_vocabulary (key_length);
CREATE INDEX ON search_vocabulary (phonetic_key);
