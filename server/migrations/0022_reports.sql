CREATE TYPE review_status AS ENUM ('NEW', 'DONE');
CREATE TYPE error_category AS ENUM ('FREQUENCY', 'PHONE', 'RUNWAY', 'OTHER');
CREATE TYPE feedback_kind AS ENUM ('IDEA', 'BUG', 'SUGGESTION');
CREATE TYPE app_platform AS ENUM ('ANDROID', 'IOS', 'OTHER');

-- The app generates the ids of reports and feedback, so that a retried request inserts nothing.
CREATE TABLE error_reports (
    id uuid PRIMARY KEY,
    aerodrome_id text NOT NULL,
    category error_category NOT NULL,
    text text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status review_status NOT NULL DEFAULT 'NEW',
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE feedback (
    id uuid PRIMARY KEY,
    kind feedback_kind NOT NULL,
    text text NOT NULL,
    status review_status NOT NULL DEFAULT 'NEW',
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Only the day is stored: an exact time could be matched with an access log.
CREATE TABLE diagnostics (
    app_version text NOT NULL,
    platform app_platform NOT NULL,
    error_name text NOT NULL,
    stack text NOT NULL,
    received_on date NOT NULL DEFAULT current_date
);

CREATE VIEW pending_fuel_reports AS
SELECT station.id, aerodrome.icao, aerodrome.name AS aerodrome_name, station.aerodrome_key,
       station.fuels, station.note, users.email AS reporter_email, station.created_at
FROM fuel_stations AS station
LEFT JOIN aerodromes AS aerodrome ON station.aerodrome_key IN (aerodrome.id, aerodrome.icao)
LEFT JOIN users ON users.id = station.reported_by
WHERE station.status = 'PENDING'
ORDER BY station.created_at;

CREATE VIEW new_error_reports AS
SELECT report.id, aerodrome.icao, aerodrome.name AS aerodrome_name, report.aerodrome_id,
       report.category, report.text, users.email AS reporter_email, report.created_at
FROM error_reports AS report
LEFT JOIN aerodromes AS aerodrome ON aerodrome.id = report.aerodrome_id
JOIN users ON users.id = report.user_id
WHERE report.status = 'NEW'
ORDER BY report.created_at;

CREATE VIEW new_feedback AS
SELECT id, kind, text, created_at FROM feedback WHERE status = 'NEW' ORDER BY created_at;

CREATE VIEW diagnostics_summary AS
SELECT count(*) AS report_count, max(received_on) AS last_received_on, app_version, platform, error_name, stack
FROM diagnostics
GROUP BY app_version, platform, error_name, stack
ORDER BY report_count DESC;

-- Stations that the app cannot show, because their key matches no aerodrome.
CREATE VIEW unmatched_fuel_stations AS
SELECT id, aerodrome_key, source, status
FROM fuel_stations AS station
WHERE NOT EXISTS (SELECT FROM aerodromes WHERE station.aerodrome_key IN (aerodromes.id, aerodromes.icao));
