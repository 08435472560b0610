-- name: InsertSlotTemplates :copyfrom
INSERT INTO slot_templates (repairer_id, weekday, start_minute, end_minute, length_minutes, capacity)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListSlotTemplates :many
SELECT * FROM slot_templates WHERE repairer_id = ANY (@repairer_ids::uuid[]) ORDER BY weekday, start_minute;

-- name: ListDaysOff :many
SELECT * FROM days_off WHERE repairer_id = ANY (@repairer_ids::uuid[]) AND day >= @first_day ORDER BY day;

-- name: ListBookedIntervals :many
SELECT repairer_id, slot_start, slot_end FROM bookings
WHERE repairer_id = ANY (@repairer_ids::uuid[]) AND status = 'booked' AND slot_end > @ends_after AND id <> @excluded_booking_id;

-- name: ListFutureBookings :many
SELECT bookings.submission_id, bookings.slot_start FROM bookings
JOIN submissions ON submissions.id = bookings.submission_id AND submissions.status = 'booked'
WHERE bookings.repairer_id = @repairer_id AND bookings.status = 'booked' AND bookings.slot_start > @now
ORDER BY bookings.slot_start, bookings.submission_id;

-- name: DeleteSlotTemplates :exec
DELETE FROM slot_templates WHERE repairer_id = $1;

-- name: InsertDayOff :exec
INSERT INTO days_off (repairer_id, day) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: DeleteDayOff :exec
DELETE FROM days_off WHERE repairer_id = $1 AND day = $2;

-- name: ListSlotBlocks :many
SELECT * FROM slot_blocks WHERE repairer_id = ANY (@repairer_ids::uuid[]) AND slot_end > @ends_after;

-- name: DeleteOverlappingSlotBlocks :many
DELETE FROM slot_blocks
WHERE repairer_id = @repairer_id AND slot_start < @interval_end AND slot_end > @interval_start
RETURNING *;

-- name: InsertSlotBlock :exec
INSERT INTO slot_blocks (repairer_id, slot_start, slot_end, blocked_count) VALUES ($1, $2, $3, $4);
