-- The outcome of the latest run of each refresh job.
CREATE TABLE source_status (
    source text PRIMARY KEY,
    as_of timestamptz(3),
    attempted_at timestamptz NOT NULL,
    failure_count integer NOT NULL,
    last_error text
);

CREATE FUNCTION notify_dataset_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('dataset_changed', TG_ARGV[0]);
    RETURN NULL;
END
$$;

-- Makes every change to `source_table` announce `dataset`. The triggers are per row, so a
-- statement that changes nothing is silent; PostgreSQL merges equal notifications of a transaction.
CREATE PROCEDURE create_change_triggers(source_table regclass, dataset text) LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format(
        'CREATE TRIGGER %I AFTER INSERT OR UPDATE OR DELETE ON %s
         FOR EACH ROW EXECUTE FUNCTION notify_dataset_changed(%L)',
        dataset || '_changed', source_table, dataset);
    EXECUTE format(
        'CREATE TRIGGER %I AFTER TRUNCATE ON %s EXECUTE FUNCTION notify_dataset_changed(%L)',
        dataset || '_truncated', source_table, dataset);
END
$$;
