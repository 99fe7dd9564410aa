CREATE TABLE promotions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  title text NOT NULL,
  description text,
  image text,
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  -- The owner of a personal offer; NULL for a general promotion.
  user_id uuid REFERENCES users ON DELETE CASCADE
);

CREATE INDEX ON promotions (user_id, ends_on);

CREATE TABLE promotion_products (
  promotion_id integer NOT NULL REFERENCES promotions ON DELETE CASCADE,
  product_id integer NOT NULL REFERENCES products,
  promo_price_kopecks bigint NOT NULL CHECK (promo_price_kopecks > 0),
  PRIMARY KEY (promotion_id, product_id)
);

CREATE INDEX ON promotion_products (product_id);

-- The lowest promo price that holds for a customer (NULL for a guest) on a Moscow date.
-- It returns a table so that the planner inlines it into a LATERAL join.
CREATE FUNCTION find_promo_price(target_product_id integer, customer_id uuid, today date)
RETURNS TABLE (price_kopecks bigint, ends_on date)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT promotion_products.promo_price_kopecks, promotions.ends_on
  FROM promotion_products
  JOIN promotions ON promotions.id = promotion_products.promotion_id
  WHERE promotion_products.product_id = target_product_id
    AND today BETWEEN promotions.starts_on AND promotions.ends_on
    AND (promotions.user_id IS NULL OR promotions.user_id = customer_id)
  ORDER BY promotion_products.promo_price_kopecks, promotions.ends_on DESC
  LIMIT 1
$$;

-- The lower of the promo price (NULL when there is none) and the price less the tier discount.
CREATE FUNCTION calculate_line_price(
  regular_price_kopecks bigint,
  discount_percent integer,
  promo_price_kopecks bigint
)
RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT least(
    promo_price_kopecks,
    regular_price_kopecks - regular_price_kopecks * discount_percent / 100
  )
$$;
