-- One row per degree square, named by its south-west corner. A square without a row is unknown.
CREATE TABLE terrain_tiles (
    lat integer NOT NULL,
    lon integer NOT NULL,
    -- A file in the storage directory; null if the square is all sea.
    file_name text,
    size_bytes integer NOT NULL,
    PRIMARY KEY (lat, lon)
);
CALL create_change_triggers('terrain_tiles', 'terrain');
