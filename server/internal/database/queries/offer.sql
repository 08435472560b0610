-- name: UpsertOffer :exec
INSERT INTO offers (id, repairer_id, title, body, kind, value, starts_on, ends_on, active, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (id) DO UPDATE
SET title = excluded.title, body = excluded.body, kind = excluded.kind, value = excluded.value,
    starts_on = excluded.starts_on, ends_on = excluded.ends_on
WHERE offers.repairer_id = excluded.repairer_id;

-- name: GetShopOffer :one
SELECT * FROM offers WHERE id = $1 AND repairer_id = $2;

-- name: EndOffer :one
UPDATE offers SET active = false, ends_on = greatest(starts_on, least(ends_on, @today::date))
WHERE id = @id AND repairer_id = @repairer_id
RETURNING *;

-- name: ListShopOffers :many
SELECT sqlc.embed(offers), (active AND ends_on >= @today::date)::integer AS sort_number
FROM offers
WHERE repairer_id = @repairer_id
  AND ((active AND ends_on >= @today::date)::integer, created_at, id)
    < (@cursor_number::bigint, @cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY sort_number DESC, created_at DESC, id DESC
LIMIT @row_limit;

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
