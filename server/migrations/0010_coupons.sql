CREATE TABLE coupons (
  code text PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  title text NOT NULL,
  discount_type text NOT NULL CHECK (discount_type IN ('percent', 'fixed')),
  value bigint NOT NULL CHECK (value > 0 AND (discount_type = 'fixed' OR value <= 100)),
  min_total_kopecks bigint NOT NULL CHECK (min_total_kopecks >= 0),
  valid_until date NOT NULL,
  -- An unlisted general coupon works only for customers who know its code.
  listed boolean NOT NULL DEFAULT true,
  -- The owner of a personal coupon; NULL for a general one.
  user_id uuid REFERENCES users ON DELETE CASCADE
);

CREATE INDEX ON coupons (user_id, valid_until);

CREATE TABLE coupon_redemptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  coupon_code text NOT NULL REFERENCES coupons ON DELETE CASCADE,
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  PRIMARY KEY (user_id, coupon_code)
);

CREATE INDEX ON coupon_redemptions (coupon_code);
