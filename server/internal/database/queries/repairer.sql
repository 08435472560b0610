-- name: UpsertRepairer :exec
-- An existing repairer keeps its owner, status and rating.
INSERT INTO repairers (
    id, owner_id, status, business_name, folded_name, reg_number, phone, address, postcode, city,
    lat, lng, has_own_position, body_rate_cents, paint_rate_cents, glass_rate_cents, markup_percent,
    services, rating_count, rating_sum, created_at, status_changed_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $21)
ON CONFLICT (id) DO UPDATE
SET business_name = excluded.business_name, folded_name = excluded.folded_name, reg_number = excluded.reg_number,
    phone = excluded.phone, address = excluded.address, postcode = excluded.postcode, city = excluded.city,
    lat = excluded.lat, lng = excluded.lng, has_own_position = excluded.has_own_position,
    body_rate_cents = excluded.body_rate_cents, paint_rate_cents = excluded.paint_rate_cents,
    glass_rate_cents = excluded.glass_rate_cents, markup_percent = excluded.markup_percent, services = excluded.services;

-- name: GetRepairer :one
SELECT * FROM repairers WHERE id = $1 AND status <> 'deleted';

-- name: LockOwnedRepairer :one
SELECT * FROM repairers WHERE owner_id = $1 FOR NO KEY UPDATE;

-- name: DetachRepairerPhotos :many
DELETE FROM repairer_photos WHERE repairer_id = $1 RETURNING media_key;

-- name: InsertRepairerPhoto :exec
INSERT INTO repairer_photos (repairer_id, position, media_key) VALUES ($1, $2, $3);

-- name: GetApprovedRepairer :one
SELECT * FROM approved_repairers WHERE id = $1;

-- name: ListApprovedRepairers :many
SELECT * FROM approved_repairers;

-- name: ListDirectoryRevisions :many
SELECT id FROM directory_revisions ORDER BY id;

-- name: ListRepairerPhotos :many
SELECT media.*
FROM repairer_photos
JOIN media ON media.key = repairer_photos.media_key
WHERE repairer_photos.repairer_id = $1
ORDER BY repairer_photos.position;
