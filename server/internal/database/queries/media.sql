-- name: InsertMedia :exec
INSERT INTO media (key, purpose, user_id, device_hash, width, height, prediction, quality_issues, created_at, retention_check_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: HasMedia :one
SELECT EXISTS (SELECT FROM media WHERE key = $1);

-- name: GetMediaAccess :one
SELECT media.user_id, media.device_hash,
       EXISTS (
           SELECT FROM repairer_photos
           JOIN approved_repairers ON approved_repairers.id = repairer_photos.repairer_id
           WHERE repairer_photos.media_key = media.key
       ) AS is_public,
       EXISTS (SELECT FROM repairer_photos WHERE repairer_photos.media_key = media.key) AS is_shop_photo,
       EXISTS (
           SELECT FROM submission_photos
           JOIN submissions ON submissions.id = submission_photos.submission_id
           WHERE submission_photos.media_key = media.key AND submissions.repairer_id = @repairer_id
       ) AS is_submitted,
       EXISTS (
           SELECT FROM case_photos
           JOIN submissions ON submissions.id = case_photos.submission_id
           JOIN requests ON requests.id = submissions.request_id
           WHERE case_photos.media_key = media.key
             AND (submissions.repairer_id = @repairer_id OR requests.user_id = @user_id OR requests.device_hash = @device_hash)
       ) AS is_shared,
       coalesce((
           SELECT bool_and(requests.user_id IS NULL AND requests.expires_at <= @now)
           FROM request_media
           JOIN requests ON requests.id = request_media.request_id
           WHERE request_media.media_key = media.key
       ), false)::boolean AS is_expired
FROM media
WHERE media.key = @key;

-- name: LockMedia :many
-- The lock keeps the rows from being deleted before the transaction attaches them.
SELECT * FROM media WHERE key = ANY (@keys::uuid[]) AND purpose = @purpose FOR KEY SHARE;

-- name: InsertCasePhotos :copyfrom
INSERT INTO case_photos (submission_id, message_id, price_change_id, position, media_key) VALUES ($1, $2, $3, $4, $5);

-- name: ListCasePhotos :many
SELECT case_photos.parent_id, sqlc.embed(media)
FROM case_photos
JOIN media ON media.key = case_photos.media_key
WHERE case_photos.parent_id = ANY (@parent_ids::uuid[])
ORDER BY case_photos.position;

-- name: ListUnclassifiedRequestMedia :many
SELECT * FROM media
WHERE prediction IS NULL
  AND key IN (SELECT media_key FROM damage_item_photos WHERE request_id = $1);

-- name: SetMediaPrediction :exec
UPDATE media SET prediction = $2 WHERE key = $1;

-- name: ScheduleRetentionCheck :exec
UPDATE media SET retention_check_at = @check_at
WHERE retention_check_at IS NULL AND key IN (SELECT media_key FROM damage_item_photos WHERE request_id = @request_id);

-- name: ClaimRetentionChecks :many
UPDATE media SET retention_check_at = NULL
WHERE key = ANY (ARRAY(
    SELECT due.key FROM media AS due WHERE due.retention_check_at <= @now::timestamptz
    ORDER BY due.retention_check_at LIMIT @row_limit FOR UPDATE SKIP LOCKED
))
RETURNING key;

-- name: DeleteUnattachedMedia :many
-- PostgreSQL cannot push a join condition into request_media, and would read all of it.
DELETE FROM media
WHERE key = ANY (@keys::uuid[])
  AND key NOT IN (SELECT request_media.media_key FROM request_media WHERE request_media.media_key = ANY (@keys::uuid[]))
  AND NOT EXISTS (SELECT FROM repairer_photos WHERE repairer_photos.media_key = media.key)
RETURNING key;

-- name: TryLockPhotoFiles :one
-- scripts/backup.sh holds this lock exclusively.
SELECT pg_try_advisory_xact_lock_shared(4652001)::boolean;

-- name: ListOwnedMediaKeys :many
SELECT key FROM media WHERE user_id = @user_id OR device_hash = @device_hash;

-- name: SetMediaUser :exec
UPDATE media SET user_id = $2, device_hash = NULL WHERE device_hash = $1;
