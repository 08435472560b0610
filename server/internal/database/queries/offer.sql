-- name: InsertOffer :exec
INSERT INTO offers (id, repairer_id, title, body, kind, value, starts_on, ends_on, active, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: ListCurrentOffers :many
SELECT * FROM offers
WHERE repairer_id = ANY (@repairer_ids::uuid[])
  AND active AND starts_on <= @today AND ends_on >= @today
ORDER BY created_at DESC, id;

-- name: ListNewestPromotions :many
SELECT sqlc.embed(offers), sqlc.embed(approved_repairers)
FROM offers
JOIN approved_repairers ON approved_repairers.id = offers.repairer_id
WHERE offers.active AND offers.starts_on <= @today AND offers.ends_on >= @today
ORDER BY offers.created_at DESC, offers.id
LIMIT @row_limit;
