-- name: ListVehicles :many
SELECT * FROM vehicles WHERE user_id = $1 ORDER BY last_used_at DESC, id;

-- name: UpsertVehicle :exec
INSERT INTO vehicles (user_id, id, plate, make, model, year, last_used_at) VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (user_id, id) DO UPDATE
SET plate = excluded.plate, make = excluded.make, model = excluded.model, year = excluded.year,
    last_used_at = excluded.last_used_at;

-- name: DeleteVehicle :exec
DELETE FROM vehicles WHERE user_id = $1 AND id = $2;
