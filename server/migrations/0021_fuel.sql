CREATE TYPE fuel_source AS ENUM ('SUPPLIER_A', 'SUPPLIER_B', 'AEROCLUB', 'PRIVATE', 'PILOT');
CREATE TYPE fuel_type AS ENUM ('AVGAS_100LL', 'UL91', 'MOGAS', 'JET_A1', 'DIESEL');
CREATE TYPE fuel_status AS ENUM ('PENDING', 'APPROVED', 'REJECTED');

CREATE TABLE fuel_suppliers (
    source fuel_source PRIMARY KEY,
    name text NOT NULL
);

-- A pilot's report is a station with source PILOT and status PENDING.
CREATE TABLE fuel_stations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- An aerodrome's ICAO code or id. Not a foreign key, so that a station survives an aerodrome import.
    aerodrome_key text NOT NULL,
    source fuel_source NOT NULL,
    fuels fuel_type[] NOT NULL CHECK (cardinality(fuels) > 0 AND array_position(fuels, NULL) IS NULL),
    note text,
    status fuel_status NOT NULL DEFAULT 'APPROVED',
    reported_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX fuel_stations_operator ON fuel_stations (aerodrome_key, source) WHERE source <> 'PILOT';

CREATE TABLE fuel_prices (
    station_id uuid NOT NULL REFERENCES fuel_stations ON DELETE CASCADE,
    fuel fuel_type NOT NULL,
    -- Per litre, with VAT and excise. NULL is unknown.
    price_pln double precision CHECK (price_pln > 0 AND price_pln <= 100),
    -- NULL is unknown; 0 is empty.
    quantity_l integer CHECK (quantity_l >= 0),
    updated_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (station_id, fuel)
);

-- The suppliers' stations as last published: Warter Aviation in March 2023, ORLEN Aviation in 2021.
INSERT INTO fuel_suppliers (source, name) VALUES ('SUPPLIER_A', 'Warter Aviation'), ('SUPPLIER_B', 'ORLEN Aviation');

INSERT INTO fuel_stations (aerodrome_key, source, fuels) VALUES
    ('EPEL', 'SUPPLIER_A', '{AVGAS_100LL,UL91}'),
    ('EPOD', 'SUPPLIER_A', '{AVGAS_100LL,UL91}'),
    ('EPPL', 'SUPPLIER_A', '{AVGAS_100LL,UL91}'),
    ('EPLR', 'SUPPLIER_A', '{AVGAS_100LL}'),
    ('EPRP', 'SUPPLIER_A', '{AVGAS_100LL}'),
    ('EPPT', 'SUPPLIER_A', '{AVGAS_100LL,UL91,JET_A1}'),
    ('EPLU', 'SUPPLIER_A', '{AVGAS_100LL,UL91,JET_A1}'),
    ('EPPG', 'PRIVATE', '{AVGAS_100LL,MOGAS}');

INSERT INTO fuel_stations (aerodrome_key, source, fuels)
SELECT icao, 'SUPPLIER_B', '{JET_A1}'
FROM unnest('{EPWA,EPKT,EPGD,EPKK,EPPO,EPMO,EPLL,EPBY,EPSC,EPBC}'::text[]) AS icao;

CALL create_change_triggers('fuel_suppliers', 'fuel');
CALL create_change_triggers('fuel_stations', 'fuel');
CALL create_change_triggers('fuel_prices', 'fuel');
