-- name: InsertBooking :one
INSERT INTO bookings (
    id, submission_id, request_id, quote_id, repairer_id, status, slot_start, slot_end, expected_ready_on,
    vehicle_plate, vehicle_make, vehicle_model, vehicle_year, created_at
) VALUES ($1, $2, $3, $4, $5, 'booked', $6, $7, $8, $9, $10, $11, $12, $13)
RETURNING *;

-- name: GetBooking :one
SELECT * FROM bookings WHERE id = $1;

-- name: ListCurrentBookings :many
SELECT * FROM bookings WHERE submission_id = ANY (@submission_ids::uuid[]) AND status <> 'released';

-- name: UpdateBooking :exec
UPDATE bookings SET status = $2, slot_start = $3, slot_end = $4, expected_ready_on = $5, revision = $6 WHERE id = $1;
