-- name: InsertSubmission :one
INSERT INTO submissions (
    id, request_id, repairer_id, quote_id, status, items_revision, reason, city, distance_km,
    items_snapshot, price_snapshot, total_cents, submitted_at, updated_at, response_deadline, reminder_at,
    vehicle_make, vehicle_model, vehicle_class, completion_deadline
) VALUES (
    @id, @request_id, @repairer_id, @quote_id, 'awaiting', @items_revision, @reason, @city, @distance_km,
    @items_snapshot, @price_snapshot, @total_cents, @submitted_at, @submitted_at, @response_deadline, @reminder_at,
    @vehicle_make, @vehicle_model, @vehicle_class, @completion_deadline
)
RETURNING *;

-- name: CopySubmissionPhotos :exec
INSERT INTO submission_photos (submission_id, item_id, position, media_key)
SELECT @submission_id, item_id, position, media_key FROM damage_item_photos WHERE request_id = @request_id;

-- name: ListSubmissionDetails :many
SELECT sqlc.embed(submissions), sqlc.embed(repairer_profiles), requests.number AS request_number,
       users.name AS driver_name, users.phone AS driver_phone, users.email AS driver_email,
       EXISTS (SELECT FROM approved_repairers WHERE approved_repairers.id = submissions.repairer_id) AS is_repairer_approved,
       (
           SELECT count(*) FROM messages
           WHERE messages.submission_id = submissions.id AND messages.sender <> @reader AND NOT messages.is_read
       ) AS unread_message_count
FROM submissions
JOIN requests ON requests.id = submissions.request_id
JOIN repairer_profiles ON repairer_profiles.id = submissions.repairer_id
LEFT JOIN users ON users.id = requests.user_id
WHERE submissions.id = ANY (@ids::uuid[])
ORDER BY array_position(@ids::uuid[], submissions.id);

-- name: ListSubmissionPhotos :many
SELECT * FROM submission_photos WHERE submission_id = ANY (@submission_ids::uuid[]) ORDER BY position;

-- name: ListTimeline :many
SELECT sqlc.embed(case_events), repairers.business_name
FROM case_events
LEFT JOIN submissions ON submissions.id = case_events.submission_id
LEFT JOIN repairers ON repairers.id = submissions.repairer_id
WHERE case_events.request_id = $1 AND case_events.kind IS NOT NULL
ORDER BY case_events.id;

-- name: ListCases :many
-- The page is cut before the joins. The photo is the first one of the first item.
SELECT listed.id, listed.number, listed.status, listed.is_open, listed.updated_at, listed.deadline_at,
       submissions.total_cents, submissions.agreed_total_cents, submissions.approved_changes_cents, submissions.final_total_cents,
       submissions.items_snapshot, submissions.submitted_at, repairers.business_name, bookings.slot_start,
       photos.media_key, photos.width, photos.height, photos.region, photos.quality_issues,
       (
           SELECT count(*) FROM messages
           WHERE messages.submission_id = submissions.id AND messages.sender = 'repairer' AND NOT messages.is_read
       ) AS unread_message_count
FROM (
    SELECT id, number, submission_id, status, is_open, updated_at, deadline_at
    FROM requests
    WHERE coalesce(uuid_send(user_id), device_hash) = coalesce(uuid_send(sqlc.narg(user_id)::uuid), @device_hash::bytea)
      AND submission_id IS NOT NULL
      AND (is_open, updated_at, id) < (@cursor_is_open::boolean, @cursor_time::timestamptz, @cursor_id::uuid)
    ORDER BY is_open DESC, updated_at DESC, id DESC
    LIMIT @row_limit
) AS listed
JOIN submissions ON submissions.id = listed.submission_id
JOIN repairers ON repairers.id = submissions.repairer_id
LEFT JOIN bookings ON bookings.submission_id = submissions.id AND bookings.status <> 'released'
LEFT JOIN submission_photos AS photos ON photos.submission_id = submissions.id
    AND photos.item_id = (submissions.items_snapshot -> 0 ->> 'id')::uuid AND photos.position = 0
ORDER BY listed.is_open DESC, listed.updated_at DESC, listed.id DESC;

-- name: ListInboxSubmissions :many
SELECT id, response_deadline AS sort_time FROM submissions
WHERE repairer_id = @repairer_id AND status = 'awaiting'
  AND (response_deadline, id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY response_deadline, id
LIMIT @row_limit;

-- name: ListJobSubmissions :many
SELECT submission_id AS id, slot_start AS sort_time FROM bookings
WHERE repairer_id = @repairer_id AND status = 'booked'
  AND (slot_start, submission_id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY slot_start, submission_id
LIMIT @row_limit;

-- name: ListSubmissionsByStatus :many
SELECT id, updated_at AS sort_time FROM submissions
WHERE repairer_id = @repairer_id AND status = ANY (@statuses::text[])
  AND (updated_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY updated_at DESC, id DESC
LIMIT @row_limit;

-- name: CountDriverBadges :one
SELECT count(*) FILTER (WHERE requests.status IN ('accepted', 'declined') OR EXISTS (
           SELECT FROM price_changes WHERE price_changes.submission_id = requests.submission_id AND price_changes.status = 'pending'
       )) AS pending_count,
       coalesce(sum((
           SELECT count(*) FROM messages
           WHERE messages.submission_id = requests.submission_id AND messages.sender = 'repairer' AND NOT messages.is_read
       )), 0)::bigint AS unread_message_count
FROM requests
WHERE requests.user_id = @user_id OR requests.device_hash = @device_hash;

-- name: CountRepairerBadges :one
SELECT (
           SELECT count(*) FROM submissions AS inbox WHERE inbox.repairer_id = @repairer_id AND inbox.status = 'awaiting'
       ) AS pending_count,
       (
           SELECT count(*) FROM submissions
           JOIN messages ON messages.submission_id = submissions.id
           WHERE submissions.repairer_id = @repairer_id
             AND messages.sender = 'driver' AND NOT messages.is_read
       ) AS unread_message_count;
