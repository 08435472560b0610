-- +goose Up
-- Each replica keeps the approved repairers and their offers in memory, and reloads them when the rows
-- of this table differ from those that it saw last. Every write to either table adds a new random row.
CREATE TABLE directory_revisions (id uuid PRIMARY KEY DEFAULT gen_random_uuid());

-- SKIP LOCKED keeps concurrent writers from waiting for each other. Each then leaves a row of its own,
-- which the next write deletes.
-- +goose StatementBegin
CREATE FUNCTION revise_directory() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM directory_revisions WHERE id IN (SELECT id FROM directory_revisions FOR UPDATE SKIP LOCKED);
    INSERT INTO directory_revisions DEFAULT VALUES;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER repairers_revise_directory AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON repairers
FOR EACH STATEMENT EXECUTE FUNCTION revise_directory();

CREATE TRIGGER offers_revise_directory AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON offers
FOR EACH STATEMENT EXECUTE FUNCTION revise_directory();

DROP INDEX repairers_position_idx;

-- +goose Down
CREATE INDEX repairers_position_idx ON repairers USING gist (point(lng, lat))
INCLUDE (id, lat, lng, body_rate_cents, paint_rate_cents, glass_rate_cents, markup_percent, rating_count, rating_sum, services)
WHERE status = 'approved';

DROP FUNCTION revise_directory CASCADE;
DROP TABLE directory_revisions;
