-- +goose Up
ALTER TABLE users
    ADD COLUMN allows_training boolean NOT NULL DEFAULT false,
    ADD CHECK (role = 'driver' OR NOT allows_training);

-- Only damage photos are checked.
ALTER TABLE media ADD COLUMN quality_issues text[] CHECK (quality_issues <@ ARRAY['blurred', 'dark']);

ALTER TABLE requests
    ADD COLUMN vehicle_make        text NOT NULL DEFAULT '',
    ADD COLUMN vehicle_model       text NOT NULL DEFAULT '',
    ADD COLUMN vehicle_class       text CHECK (vehicle_class IN ('city', 'compact', 'suv', 'premium')),
    ADD COLUMN completion_deadline date;

ALTER TABLE submissions
    -- The request's details as they were submitted. The deadline follows the request while the submission is active.
    ADD COLUMN vehicle_make           text NOT NULL DEFAULT '',
    ADD COLUMN vehicle_model          text NOT NULL DEFAULT '',
    ADD COLUMN vehicle_class          text,
    ADD COLUMN completion_deadline    date,
    -- The sum of the approved price changes, kept here so that a constraint can cap the final total.
    ADD COLUMN approved_changes_cents bigint NOT NULL DEFAULT 0 CHECK (approved_changes_cents >= 0),
    -- The type and severity of items, as the repairer confirmed or corrected them at completion.
    ADD COLUMN repairer_labels        jsonb NOT NULL DEFAULT '[]',
    DROP CONSTRAINT submissions_final_total_cents_check,
    ADD CONSTRAINT submissions_final_total_cents_check
        CHECK (final_total_cents BETWEEN 0 AND agreed_total_cents + approved_changes_cents);

CREATE TABLE price_changes (
    id            uuid PRIMARY KEY,
    sequence      bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    submission_id uuid NOT NULL REFERENCES submissions ON DELETE CASCADE,
    status        text NOT NULL CHECK (status IN ('pending', 'approved', 'refused', 'lapsed')),
    -- The extra amount, with tax.
    amount_cents  bigint NOT NULL CHECK (amount_cents > 0),
    reason        text NOT NULL CHECK (length(reason) BETWEEN 1 AND 500),
    created_at    timestamptz NOT NULL,
    answered_at   timestamptz,
    CHECK ((status IN ('approved', 'refused')) = (answered_at IS NOT NULL))
);

CREATE INDEX price_changes_submission_id_idx ON price_changes (submission_id, sequence);
CREATE UNIQUE INDEX price_changes_one_pending_idx ON price_changes (submission_id) WHERE status = 'pending';

-- A photo that both parties to a submission can read: of a message, of a price change, or else of the repaired car.
CREATE TABLE case_photos (
    submission_id   uuid NOT NULL REFERENCES submissions ON DELETE CASCADE,
    message_id      uuid REFERENCES messages ON DELETE CASCADE,
    price_change_id uuid REFERENCES price_changes ON DELETE CASCADE,
    parent_id       uuid NOT NULL GENERATED ALWAYS AS (coalesce(message_id, price_change_id, submission_id)) STORED,
    position        integer NOT NULL CHECK (position BETWEEN 0 AND 2),
    media_key       uuid NOT NULL REFERENCES media,
    PRIMARY KEY (parent_id, position),
    CHECK (message_id IS NULL OR price_change_id IS NULL)
);

CREATE INDEX case_photos_submission_id_idx ON case_photos (submission_id);
CREATE INDEX case_photos_message_id_idx ON case_photos (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX case_photos_media_key_idx ON case_photos (media_key);

CREATE OR REPLACE VIEW request_media AS
SELECT request_id, media_key FROM damage_item_photos
UNION ALL
SELECT submissions.request_id, submission_photos.media_key
FROM submission_photos
JOIN submissions ON submissions.id = submission_photos.submission_id
UNION ALL
SELECT submissions.request_id, case_photos.media_key
FROM case_photos
JOIN submissions ON submissions.id = case_photos.submission_id;

-- +goose Down
CREATE OR REPLACE VIEW request_media AS
SELECT request_id, media_key FROM damage_item_photos
UNION ALL
SELECT submissions.request_id, submission_photos.media_key
FROM submission_photos
JOIN submissions ON submissions.id = submission_photos.submission_id;

DROP TABLE case_photos, price_changes;
ALTER TABLE submissions
    DROP CONSTRAINT submissions_final_total_cents_check,
    ADD CONSTRAINT submissions_final_total_cents_check CHECK (final_total_cents > 0) NOT VALID,
    DROP COLUMN vehicle_make, DROP COLUMN vehicle_model, DROP COLUMN vehicle_class, DROP COLUMN completion_deadline,
    DROP COLUMN approved_changes_cents, DROP COLUMN repairer_labels;
ALTER TABLE requests
    DROP COLUMN vehicle_make, DROP COLUMN vehicle_model, DROP COLUMN vehicle_class, DROP COLUMN completion_deadline;
ALTER TABLE media DROP COLUMN quality_issues;
ALTER TABLE users DROP COLUMN allows_training;
