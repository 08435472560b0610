-- +goose Up
-- Every change of a repairer's status after its registration. The lock on the repairer orders them.
CREATE TABLE decisions (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    repairer_id uuid NOT NULL REFERENCES repairers,
    kind        text NOT NULL CHECK (kind IN ('approve', 'reject', 'suspend', 'reinstate', 'resubmit')),
    note        text NOT NULL,
    -- NULL for a resubmission, and once the curator has deleted its account.
    curator_id  uuid REFERENCES users ON DELETE SET NULL,
    decided_at  timestamptz NOT NULL,
    CHECK (note <> '' OR kind NOT IN ('reject', 'suspend'))
);

CREATE INDEX decisions_repairer_id_idx ON decisions (repairer_id, id);
CREATE INDEX decisions_curator_id_idx ON decisions (curator_id);

-- +goose StatementBegin
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER decisions_append_only BEFORE DELETE OR UPDATE OF repairer_id, kind, note, decided_at ON decisions
FOR EACH ROW EXECUTE FUNCTION refuse_change();

-- +goose Down
DROP TABLE decisions;
DROP FUNCTION refuse_change;
