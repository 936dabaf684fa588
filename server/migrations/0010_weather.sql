-- The newest METAR and TAF of each station.
CREATE TABLE weather_reports (
    station text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('METAR', 'TAF')),
    raw text NOT NULL,
    issued_utc timestamptz NOT NULL,
    fetched_at timestamptz(3) NOT NULL,
    PRIMARY KEY (kind, station)
);
CALL create_change_triggers('weather_reports', 'weather');

-- In these two tables `data` is the API's model.
CREATE TABLE sigmets (
    id text PRIMARY KEY,
    data jsonb NOT NULL
);
CALL create_change_triggers('sigmets', 'sigmet');

CREATE TABLE gamets (
    position integer PRIMARY KEY,
    data jsonb NOT NULL
);
CALL create_change_triggers('gamets', 'gamet');

-- The low-level charts whose files are in the storage directory; the newest one is served.
CREATE TABLE sigwx_charts (
    file_name text PRIMARY KEY,
    valid_utc timestamptz NOT NULL,
    stored_at timestamptz NOT NULL DEFAULT now()
);
CALL create_change_triggers('sigwx_charts', 'sigwx');
