-- `data` is the API's model.
CREATE TABLE notams (
    id text PRIMARY KEY,
    data jsonb NOT NULL
);
CALL create_change_triggers('notams', 'notams');

-- The item A codes of the last successful fetch. Only for these does no row mean no NOTAM.
CREATE TABLE notam_locations (
    code text PRIMARY KEY
);
CALL create_change_triggers('notam_locations', 'notams');

-- An autorouter account can hold 20 tokens and cannot revoke them, so instances share one.
CREATE TABLE autorouter_tokens (
    client_id text PRIMARY KEY,
    access_token text NOT NULL,
    issued_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
