CREATE TABLE zones (
    id text PRIMARY KEY,
    designator text GENERATED ALWAYS AS (data ->> 'designator') STORED,
    -- A Zone of the API.
    data jsonb NOT NULL
);
CALL create_change_triggers('zones', 'zones');
