CREATE TABLE submissions (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('new', 'correction')),
    -- Not a foreign key: a correction for an unknown place is stored for review.
    place_id text COLLATE "C",
    directory_version integer,
    payload jsonb NOT NULL,
    iqamah_times jsonb,
    report_type text CHECK (report_type IN ('closed', 'not_halal')),
    note text,
    email text,
    -- The device's clock.
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
    decided_at timestamptz,
    decision_reason text NOT NULL DEFAULT '',
    -- The place that the approval created or changed.
    approved_place_id text COLLATE "C",
    CONSTRAINT correction_has_place_id CHECK (kind = 'new' OR place_id IS NOT NULL),
    CONSTRAINT decision_has_time CHECK ((status = 'pending') = (decided_at IS NULL))
);

-- The views leave out the e-mail address.
CREATE VIEW submission_details AS
SELECT id, status, received_at, kind, report_type, place_id, directory_version,
    payload ->> 'name' AS name,
    payload ->> 'category' AS category,
    payload ->> 'address' AS address,
    payload ->> 'city' AS city,
    payload ->> 'province' AS province,
    (payload ->> 'lat')::double precision AS lat,
    (payload ->> 'lng')::double precision AS lng,
    payload ->> 'phone' AS phone,
    payload ->> 'website' AS website,
    payload ->> 'facebook' AS facebook,
    (SELECT string_agg(badge, ', ') FROM jsonb_array_elements_text(payload -> 'badges') AS badge) AS badges,
    payload ->> 'halalStatement' AS halal_statement,
    payload ->> 'sourceLabel' AS source_label,
    payload ->> 'hoursText' AS hours_text,
    (
        SELECT string_agg(
            concat(entry ->> 'prayer', ' ', coalesce(entry ->> 'time', '+' || (entry ->> 'offsetMinutes'))), ', '
        )
        FROM jsonb_array_elements(iqamah_times) AS entry
    ) AS iqamah_times,
    note, decided_at, decision_reason, approved_place_id
FROM submissions;

CREATE VIEW pending_submissions AS
SELECT * FROM submission_details WHERE status = 'pending' ORDER BY received_at;
