CREATE TABLE pharmacies (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  code text NOT NULL UNIQUE,
  name text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- [{weekday, open, close}]; NULL when unknown, empty when is_24h.
  hours jsonb,
  is_24h boolean NOT NULL DEFAULT false,
  metro text,
  phone text,
  phone_visible boolean NOT NULL DEFAULT false,
  delivery_hub boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE special_hours (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- NULL applies to every pharmacy that has no row of its own for the date.
  pharmacy_id integer REFERENCES pharmacies,
  date date NOT NULL,
  -- [{open, close}]; empty when closed.
  intervals jsonb NOT NULL,
  UNIQUE NULLS NOT DISTINCT (date, pharmacy_id)
);

CREATE TABLE service_area (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  geojson json NOT NULL
);
