-- +goose Up
-- A submitted photo keeps what a case shows of it, so that lists of cases do not read table media.
ALTER TABLE submission_photos
    DROP CONSTRAINT submission_photos_pkey,
    ADD COLUMN width          integer,
    ADD COLUMN height         integer,
    ADD COLUMN region         jsonb,
    ADD COLUMN quality_issues text[];

UPDATE submission_photos
SET width = media.width, height = media.height, region = nullif(media.prediction -> 'Region', 'null'), quality_issues = media.quality_issues
FROM media WHERE media.key = submission_photos.media_key;

ALTER TABLE submission_photos
    ALTER COLUMN width SET NOT NULL,
    ALTER COLUMN height SET NOT NULL,
    ADD PRIMARY KEY (submission_id, item_id, position) INCLUDE (media_key, width, height, region, quality_issues);

-- +goose StatementBegin
CREATE FUNCTION copy_photo_details() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT width, height, nullif(prediction -> 'Region', 'null'), quality_issues
    INTO NEW.width, NEW.height, NEW.region, NEW.quality_issues
    FROM media WHERE key = NEW.media_key;
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER submission_photos_copy_details BEFORE INSERT ON submission_photos
FOR EACH ROW WHEN (NEW.width IS NULL) EXECUTE FUNCTION copy_photo_details();

-- +goose Down
DROP FUNCTION copy_photo_details CASCADE;
ALTER TABLE submission_photos
    DROP CONSTRAINT submission_photos_pkey,
    DROP COLUMN width, DROP COLUMN height, DROP COLUMN region, DROP COLUMN quality_issues,
    ADD PRIMARY KEY (submission_id, item_id, position);
