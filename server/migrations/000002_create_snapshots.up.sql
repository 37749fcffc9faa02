CREATE TABLE snapshots (
    version integer PRIMARY KEY CHECK (version > 0),
    published_at timestamptz(0) NOT NULL,
    place_count integer NOT NULL CHECK (place_count > 0),
    -- The version whose content a rollback republished.
    restored_version integer REFERENCES snapshots,
    -- 1 is the Snapshot schema of api/openapi.yaml as gzip-compressed JSON.
    format_version integer NOT NULL DEFAULT 1,
    gzip_body bytea NOT NULL
);

-- The body is already compressed.
ALTER TABLE snapshots ALTER gzip_body SET STORAGE EXTERNAL;

CREATE FUNCTION refuse_snapshot_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE 'snapshots are immutable; use gabay publish or gabay rollback';
END
$$;

CREATE TRIGGER refuse_snapshot_change BEFORE UPDATE OR DELETE OR TRUNCATE ON snapshots
    EXECUTE FUNCTION refuse_snapshot_change();
