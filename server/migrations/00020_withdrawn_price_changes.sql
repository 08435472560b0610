-- +goose Up
ALTER TABLE price_changes
    DROP CONSTRAINT price_changes_status_check,
    ADD CONSTRAINT price_changes_status_check CHECK (status IN ('pending', 'approved', 'refused', 'withdrawn', 'lapsed'));

-- +goose Down
UPDATE price_changes SET status = 'lapsed' WHERE status = 'withdrawn';
ALTER TABLE price_changes
    DROP CONSTRAINT price_changes_status_check,
    ADD CONSTRAINT price_changes_status_check CHECK (status IN ('pending', 'approved', 'refused', 'lapsed'));
