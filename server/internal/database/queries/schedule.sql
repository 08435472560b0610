-- name: InsertSlotTemplates :copyfrom
INSERT INTO slot_templates (repairer_id, weekday, start_minute, end_minute, length_minutes, capacity)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListCalendarEntries :many
-- A calendar and its approval in one round trip, in no order. A column that a kind does not use holds a filler.
-- No slot lasts a day, so the conditions on slot_start only narrow the index scans.
SELECT 'range'::text AS kind, repairer_id, weekday, start_minute, end_minute, length_minutes, capacity AS car_count,
       @now::timestamptz AS starts_at, @now::timestamptz AS ends_at
FROM slot_templates WHERE slot_templates.repairer_id = ANY (@repairer_ids::uuid[])
UNION ALL
SELECT 'approval', id, 0, 0, 0, 0, 0, @now, @now FROM approved_repairers WHERE approved_repairers.id = ANY (@repairer_ids::uuid[])
UNION ALL
SELECT 'day_off', repairer_id, 0, 0, 0, 0, 0, day::timestamp AT TIME ZONE 'UTC', @now
FROM days_off WHERE days_off.repairer_id = ANY (@repairer_ids::uuid[]) AND day >= @today
UNION ALL
SELECT 'booking', repairer_id, 0, 0, 0, 0, 1, slot_start, slot_end
FROM bookings
WHERE bookings.repairer_id = ANY (@repairer_ids::uuid[]) AND status = 'booked' AND bookings.id <> @excluded_booking_id
  AND bookings.slot_start > sqlc.arg(now)::timestamptz - interval '24 hours' AND bookings.slot_end > @now
UNION ALL
SELECT 'block', repairer_id, 0, 0, 0, 0, blocked_count, slot_start, slot_end
FROM slot_blocks
WHERE slot_blocks.repairer_id = ANY (@repairer_ids::uuid[])
  AND slot_blocks.slot_start > sqlc.arg(now)::timestamptz - interval '24 hours' AND slot_blocks.slot_end > @now;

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

-- name: DeleteOverlappingSlotBlocks :many
DELETE FROM slot_blocks
WHERE repairer_id = @repairer_id AND slot_start < @interval_end AND slot_end > @interval_start
RETURNING *;

-- name: InsertSlotBlock :exec
INSERT INTO slot_blocks (repairer_id, slot_start, slot_end, blocked_count) VALUES ($1, $2, $3, $4);
