-- The values that `gabay import osm` last read for a place. A column of places
-- that differs from them was changed by an editor, and the next import keeps it.
-- There is no foreign key: a row that outlives its place records the deletion.
CREATE TABLE osm_sources (
    place_id text COLLATE "C" PRIMARY KEY,
    source_values json NOT NULL
);
