-- name: InsertRepairer :exec
INSERT INTO repairers (
    id, owner_id, status, business_name, phone, address, postcode, city, lat, lng,
    body_rate_cents, paint_rate_cents, glass_rate_cents, markup_percent,
    services, rating_count, rating_sum, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18);

-- name: InsertRepairerPhoto :exec
INSERT INTO repairer_photos (repairer_id, position, media_key) VALUES ($1, $2, $3);

-- name: GetApprovedRepairer :one
SELECT * FROM approved_repairers WHERE id = $1;

-- name: ListApprovedRepairersInBox :many
SELECT * FROM approved_repairers
WHERE point(lng, lat) <@ box(point(@west::float8, @south::float8), point(@east::float8, @north::float8))
  AND services @> @services::text[];

-- name: ListRepairerPhotos :many
SELECT media.*
FROM repairer_photos
JOIN media ON media.key = repairer_photos.media_key
WHERE repairer_photos.repairer_id = $1
ORDER BY repairer_photos.position;
