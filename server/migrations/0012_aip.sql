CREATE TABLE aip_volumes (
    kind text PRIMARY KEY CHECK (kind IN ('IFR', 'VFR', 'MIL')),
    issue text NOT NULL,
    effective_date date NOT NULL,
    nodes jsonb NOT NULL
);
CALL create_change_triggers('aip_volumes', 'aip');

-- The chart links of one aerodrome page; an aerodrome can have a page in several volumes.
CREATE TABLE aerodrome_charts (
    icao text NOT NULL,
    volume text NOT NULL REFERENCES aip_volumes,
    charts jsonb NOT NULL,
    PRIMARY KEY (icao, volume)
);
CALL create_change_triggers('aerodrome_charts', 'aerodromes');

-- The significant points of ENR 4.4.
CREATE TABLE ifr_points (
    code text PRIMARY KEY,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
CALL create_change_triggers('ifr_points', 'navpoints');
