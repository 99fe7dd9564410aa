CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text,
  phone text,
  personal_data_consent_at timestamptz,
  language text NOT NULL,
  order_mail_enabled boolean NOT NULL DEFAULT true,
  bonus_mail_enabled boolean NOT NULL DEFAULT true,
  favorite_pharmacy_id integer REFERENCES pharmacies,
  created_at timestamptz NOT NULL
);

CREATE TABLE addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  line text NOT NULL,
  apartment text,
  comment text,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

CREATE INDEX ON addresses (user_id);
