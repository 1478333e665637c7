-- Up Migration

CREATE EXTENSION IF NOT EXISTS cube;

-- Straight-line distance between unit vectors increases with great-circle distance, so it orders
-- points correctly everywhere, including at the poles and the antimeridian.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE tokens (
  token_hash text PRIMARY KEY
);

CREATE TABLE tips (
  id uuid PRIMARY KEY,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  created_at timestamptz NOT NULL,
  reports integer NOT NULL DEFAULT 0 CHECK (reports >= 0),
  -- Enlarged by 0.6 mm. With zero-size cubes, tips inserted in order along a line make the GiST
  -- index split pages on every insert, which bloats it and slows inserts down.
  unit_vector cube NOT NULL
    GENERATED ALWAYS AS (cube_enlarge(to_unit_vector(lat, lng), 1e-10, 3)) STORED,
  geohash6 text NOT NULL,
  category text NOT NULL
    CHECK (category IN ('free_hours', 'cheaper_rate', 'validation', 'entrance', 'other')),
  author_hash text NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 10 AND 280)
);

CREATE INDEX tips_visible_unit_vector_index ON tips USING gist (unit_vector) WHERE reports < 3;

CREATE TABLE tip_reports (
  tip_id uuid NOT NULL REFERENCES tips ON DELETE CASCADE,
  reporter_hash text NOT NULL,
  PRIMARY KEY (tip_id, reporter_hash)
);

-- rate-limiter-flexible requires these columns in this order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, tip_reports, tips, tokens;
DROP FUNCTION to_unit_vector;
