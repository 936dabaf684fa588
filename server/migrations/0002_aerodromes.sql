-- `data` is an Aerodrome of the API in both tables.
CREATE TABLE ourairports_aerodromes (
    id text PRIMARY KEY,
    data jsonb NOT NULL
);

CREATE TABLE aerodromes (
    id text PRIMARY KEY,
    icao text GENERATED ALWAYS AS (data ->> 'icao') STORED,
    name text NOT NULL GENERATED ALWAYS AS (data ->> 'name') STORED,
    data jsonb NOT NULL
);
CREATE INDEX ON aerodromes (icao);
CALL create_change_triggers('aerodromes', 'aerodromes');

-- The maintainer's edits, which imports never touch. A null column keeps the provider's value.
CREATE TABLE aerodrome_corrections (
    -- An ICAO code, or the id of an aerodrome.
    aerodrome_key text PRIMARY KEY,
    phones text[] CONSTRAINT phones_are_a_flat_list_without_null CHECK (array_position(phones, NULL) IS NULL),
    frequencies jsonb CONSTRAINT frequencies_have_string_label_and_mhz CHECK (
        frequencies = jsonb_path_query_array(
            frequencies, 'strict $[*] ? (@.label.type() == "string" && @.mhz.type() == "string")')
    ),
    website text CONSTRAINT website_starts_with_http CHECK (website ~ '^https?://'),
    registry_no text
);
CALL create_change_triggers('aerodrome_corrections', 'aerodromes');
