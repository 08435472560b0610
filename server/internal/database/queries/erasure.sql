-- name: DetachRequestPhotos :many
WITH item_photos AS (
    DELETE FROM damage_item_photos WHERE request_id = ANY (@request_ids::uuid[]) RETURNING media_key
), submitted_photos AS (
    DELETE FROM submission_photos
    WHERE submission_id IN (SELECT id FROM submissions WHERE request_id = ANY (@request_ids::uuid[]))
    RETURNING media_key
), shared_photos AS (
    DELETE FROM case_photos
    WHERE submission_id IN (SELECT id FROM submissions WHERE request_id = ANY (@request_ids::uuid[]))
    RETURNING media_key
)
SELECT media_key FROM item_photos UNION SELECT media_key FROM submitted_photos UNION SELECT media_key FROM shared_photos;

-- name: AnonymiseRequests :exec
WITH deleted_items AS (
    DELETE FROM damage_items WHERE request_id = ANY (@request_ids::uuid[])
), deleted_messages AS (
    DELETE FROM messages WHERE submission_id IN (SELECT id FROM submissions WHERE request_id = ANY (@request_ids::uuid[]))
), anonymised_bookings AS (
    UPDATE bookings SET vehicle_plate = NULL, vehicle_make = NULL, vehicle_model = NULL, vehicle_year = NULL
    WHERE request_id = ANY (@request_ids::uuid[])
), anonymised_submissions AS (
    UPDATE submissions
    SET items_snapshot = (SELECT jsonb_agg(item - 'note') FROM jsonb_array_elements(items_snapshot) AS item),
        vehicle_make = '', vehicle_model = '', completion_deadline = NULL,
        thread_closes_at = least(thread_closes_at, @now::timestamptz), last_message_sequence = NULL
    WHERE request_id = ANY (@request_ids::uuid[])
)
UPDATE requests
SET user_id = NULL, device_hash = NULL, guest_email = NULL, guest_language = NULL,
    postcode = NULL, city = NULL, lat = NULL, lng = NULL, deadline_at = NULL,
    vehicle_make = '', vehicle_model = '', completion_deadline = NULL
WHERE id = ANY (@request_ids::uuid[]);

-- name: LockSubmittedRequests :many
SELECT * FROM requests
WHERE id IN (SELECT request_id FROM submissions WHERE repairer_id = $1)
ORDER BY id FOR NO KEY UPDATE;

-- name: DelistRepairer :many
WITH ended_offers AS (
    UPDATE offers SET active = false WHERE offers.repairer_id = @repairer_id
), deleted_messages AS (
    DELETE FROM messages
    WHERE sender = 'repairer' AND submission_id IN (SELECT id FROM submissions WHERE submissions.repairer_id = @repairer_id)
), detached_repair_photos AS (
    DELETE FROM case_photos
    WHERE message_id IS NULL AND submission_id IN (SELECT id FROM submissions WHERE submissions.repairer_id = @repairer_id)
), closed_threads AS (
    UPDATE submissions SET thread_closes_at = least(thread_closes_at, @now::timestamptz), last_message_sequence = NULL
    WHERE submissions.repairer_id = @repairer_id
), delisted AS (
    UPDATE repairers SET status = 'deleted', owner_id = NULL, reg_number = '', phone = '', address = ''
    WHERE repairers.id = @repairer_id
)
DELETE FROM repairer_photos WHERE repairer_photos.repairer_id = @repairer_id RETURNING media_key;

-- name: DeleteShopEmails :exec
DELETE FROM pending_emails
WHERE request_id IN (
    SELECT requests.id FROM requests
    JOIN submissions ON submissions.id = requests.submission_id
    WHERE submissions.repairer_id = $1
);
