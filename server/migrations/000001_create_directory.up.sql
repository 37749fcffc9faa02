-- `gabay migrate` fills this table from the Province enum in api/openapi.yaml.
CREATE TABLE provinces (
    name text PRIMARY KEY
);

CREATE TABLE places (
    id text COLLATE "C" PRIMARY KEY CHECK (id ~ '^[A-Za-z0-9][A-Za-z0-9_.:-]*$' AND length(id) <= 100),
    category text NOT NULL CHECK (category IN ('food', 'mosque', 'stay', 'business')),
    subcategory text NOT NULL DEFAULT '' CHECK (length(subcategory) <= 60),
    name text NOT NULL CHECK (length(btrim(name)) >= 2 AND length(name) <= 120),
    address text NOT NULL DEFAULT '' CHECK (length(address) <= 300),
    city text NOT NULL DEFAULT '' CHECK (length(city) <= 80),
    province text NOT NULL REFERENCES provinces ON UPDATE CASCADE,
    lat double precision NOT NULL CHECK (lat BETWEEN 4 AND 22),
    lng double precision NOT NULL CHECK (lng BETWEEN 114 AND 127),
    phone text NOT NULL DEFAULT ''
        CHECK (phone = '' OR (phone ~ '^\+63[0-9]{9,10}(;\+63[0-9]{9,10})*$' AND length(phone) <= 200)),
    website text NOT NULL DEFAULT '' CHECK (website = '' OR (website LIKE 'https://%' AND length(website) <= 500)),
    facebook text NOT NULL DEFAULT '' CHECK (facebook = '' OR (facebook LIKE 'https://%' AND length(facebook) <= 500)),
    badges text[] NOT NULL DEFAULT '{}'
        CHECK (badges <@ '{all_halal,halal_options,muslim_owned,vegetarian}'),
    halal_statement text NOT NULL DEFAULT '' CHECK (length(halal_statement) <= 1000),
    source_label text NOT NULL DEFAULT '' CHECK (length(source_label) <= 200),
    source_checked_at date NOT NULL CHECK (isfinite(source_checked_at)),
    hours_text text NOT NULL DEFAULT '' CHECK (length(hours_text) <= 500),
    tags text[] NOT NULL DEFAULT '{}' CHECK (cardinality(tags) <= 30 AND array_position(tags, NULL) IS NULL),
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'live', 'removed')),
    merged_into_id text COLLATE "C" REFERENCES places,
    updated_at timestamptz(0) NOT NULL DEFAULT now(),
    CONSTRAINT merged_place_is_removed CHECK (merged_into_id IS NULL OR (status = 'removed' AND merged_into_id <> id))
);

CREATE INDEX ON places (merged_into_id) WHERE merged_into_id IS NOT NULL;

-- A trigger also covers edits made in a database console.
CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at = now();
    RETURN NEW;
END
$$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON places
    FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION set_updated_at();

CREATE TABLE iqamah_times (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    place_id text COLLATE "C" NOT NULL REFERENCES places ON DELETE CASCADE,
    prayer text NOT NULL CHECK (prayer IN ('fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'jumuah')),
    time text CHECK (time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    offset_minutes integer CHECK (offset_minutes BETWEEN 0 AND 120),
    session_index integer NOT NULL DEFAULT 0 CHECK (session_index BETWEEN 0 AND 4),
    days integer[] NOT NULL CHECK (cardinality(days) > 0 AND days <@ '{0,1,2,3,4,5,6}'),
    valid_from date NOT NULL CHECK (isfinite(valid_from)),
    valid_to date CHECK (isfinite(valid_to)),
    CONSTRAINT has_time_or_offset CHECK (num_nonnulls(time, offset_minutes) = 1),
    CONSTRAINT validity_range_is_ordered CHECK (valid_to >= valid_from),
    CONSTRAINT only_jumuah_has_sessions CHECK (session_index = 0 OR prayer = 'jumuah'),
    CONSTRAINT jumuah_is_on_friday CHECK (prayer <> 'jumuah' OR days = '{5}')
);

CREATE INDEX ON iqamah_times (place_id);
