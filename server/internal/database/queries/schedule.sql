-- name: InsertSlotTemplates :copyfrom
INSERT INTO slot_templates (repairer_id, weekday, start_minute, end_minute, length_minutes, capacity)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: ListSlotTemplates :many
SELECT * FROM slot_templates WHERE repairer_id = $1 ORDER BY weekday, start_minute;

-- name: ListDaysOff :many
SELECT day FROM days_off WHERE repairer_id = @repairer_id AND day >= @first_day;

-- name: ListBookedIntervals :many
SELECT slot_start, slot_end FROM bookings
WHERE repairer_id = @repairer_id AND status = 'booked' AND slot_start > @starts_after AND id <> @excluded_booking_id;
