CREATE TABLE nav_points (
    id text PRIMARY KEY,
    -- A NavPoint of the API.
    data jsonb NOT NULL
);
CALL create_change_triggers('nav_points', 'navpoints');
