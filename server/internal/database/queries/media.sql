-- name: InsertMedia :exec
INSERT INTO media (key, purpose, device_hash, width, height, prediction, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetMediaAccess :one
SELECT media.device_hash,
       EXISTS (
           SELECT FROM repairer_photos
           JOIN approved_repairers ON approved_repairers.id = repairer_photos.repairer_id
           WHERE repairer_photos.media_key = media.key
       ) AS is_public
FROM media
WHERE media.key = $1;

-- name: LockMedia :many
-- The lock keeps the rows from being deleted before the transaction attaches them.
SELECT * FROM media WHERE key = ANY (@keys::uuid[]) AND purpose = @purpose FOR KEY SHARE;

-- name: ListUnclassifiedRequestMedia :many
SELECT * FROM media
WHERE prediction IS NULL
  AND key IN (SELECT media_key FROM damage_item_photos WHERE request_id = $1);

-- name: SetMediaPrediction :exec
UPDATE media SET prediction = $2 WHERE key = $1;
