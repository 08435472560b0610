-- name: UpdateRequestContent :exec
UPDATE requests SET reason = $2, version = $3, items_revision = $4 WHERE id = $1;

-- name: SetRequestLocation :exec
UPDATE requests SET postcode = $2, city = $3, lat = $4, lng = $5 WHERE id = $1;

-- name: SetRequestDetails :exec
WITH active_submission AS (
    UPDATE submissions SET completion_deadline = @completion_deadline
    WHERE request_id = @id AND submissions.status IN ('awaiting', 'accepted', 'booked', 'in_repair')
)
UPDATE requests
SET vehicle_make = @vehicle_make, vehicle_model = @vehicle_model, vehicle_class = @vehicle_class,
    completion_deadline = @completion_deadline
WHERE requests.id = @id;

-- name: SetRequestSearch :exec
UPDATE requests SET search_sort = $2, search_services = $3, search_radius_km = $4 WHERE id = $1;

-- name: ListDamageItems :many
SELECT * FROM damage_items WHERE request_id = $1 ORDER BY position;

-- name: ListDamageItemPhotos :many
SELECT damage_item_photos.item_id, sqlc.embed(media)
FROM damage_item_photos
JOIN media ON media.key = damage_item_photos.media_key
WHERE damage_item_photos.request_id = $1
ORDER BY damage_item_photos.position;

-- name: DeleteDamageItems :exec
DELETE FROM damage_items WHERE request_id = $1;

-- name: InsertDamageItems :copyfrom
INSERT INTO damage_items (
    request_id, id, position, zone, glass_panel, note,
    detected_type, detected_severity, confidence, corrected_type, corrected_severity
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: InsertDamageItemPhotos :copyfrom
INSERT INTO damage_item_photos (request_id, item_id, position, media_key) VALUES ($1, $2, $3, $4);

-- name: UpsertQuotes :exec
INSERT INTO quotes (id, request_id, items_revision, repairer_id, distance_km, rank, total_cents, price, created_at)
SELECT unnest(@ids::uuid[]), @request_id, @items_revision, unnest(@repairer_ids::uuid[]), unnest(@distances_km::float8[]),
       unnest(@ranks::integer[]), unnest(@totals_cents::bigint[]), unnest(@prices::jsonb[]), @created_at
ON CONFLICT (id) DO UPDATE
SET distance_km = excluded.distance_km, rank = excluded.rank, price = excluded.price;

-- name: GetQuote :one
SELECT * FROM quotes WHERE id = $1 AND request_id = $2;

-- name: ListDecliningRepairers :many
SELECT repairer_id FROM submissions WHERE request_id = $1 AND items_revision = $2 AND status = 'declined';
