-- A plan that is not published has no row.
CREATE TABLE use_plans (
    plan_type text PRIMARY KEY CHECK (plan_type IN ('AUP', 'UUP', 'NEXT_AUP')),
    -- A UsePlan of the API.
    data jsonb NOT NULL
);
CALL create_change_triggers('use_plans', 'activations');
