-- name: InsertRequestIfAbsent :execrows
INSERT INTO requests (id, user_id, device_hash, status, reason, version, created_at, updated_at, expires_at, deadline_at)
VALUES (@id, @user_id, @device_hash, @status, @reason, @version, @created_at, @created_at, @expires_at, @expires_at)
ON CONFLICT (id) DO NOTHING;

-- name: LockRequest :one
SELECT * FROM requests WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockOwnedRequests :many
SELECT * FROM requests WHERE user_id = @user_id OR device_hash = @device_hash ORDER BY id FOR NO KEY UPDATE;

-- name: LockRepairer :exec
SELECT FROM repairers WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockCurrentRepairer :many
SELECT repairers.id FROM repairers
WHERE repairers.id = (
    SELECT submissions.repairer_id FROM requests
    JOIN submissions ON submissions.id = requests.submission_id
    WHERE requests.id = @request_id AND (requests.user_id = @user_id OR requests.device_hash = @device_hash)
)
FOR NO KEY UPDATE;

-- name: LockOwnerRepairers :exec
SELECT FROM repairers
WHERE repairers.id IN (
    SELECT submissions.repairer_id FROM requests
    JOIN submissions ON submissions.id = requests.submission_id
    WHERE requests.is_open AND (requests.user_id = @user_id OR requests.device_hash = @device_hash)
)
ORDER BY repairers.id FOR NO KEY UPDATE;

-- name: SetRequestState :exec
UPDATE requests
SET status = $2, submission_id = $3, updated_at = $4, expires_at = $5, deadline_at = $6,
    search_sort = $7, search_services = $8, search_radius_km = $9
WHERE id = $1;

-- name: SetRequestUser :exec
UPDATE requests SET user_id = $2, device_hash = NULL, guest_email = NULL, guest_language = NULL WHERE id = $1;

-- name: SetGuestEmail :exec
UPDATE requests SET guest_email = $2, guest_language = $3 WHERE id = $1;

-- name: EndGuestRetention :exec
UPDATE requests SET guest_email = NULL, guest_language = NULL, deadline_at = NULL WHERE id = $1;

-- name: GetSubmission :one
SELECT sqlc.embed(submissions),
       EXISTS (SELECT FROM approved_repairers WHERE approved_repairers.id = submissions.repairer_id) AS is_repairer_approved
FROM submissions
WHERE submissions.id = $1;

-- name: UpdateSubmission :exec
UPDATE submissions
SET status = $2, responded_at = $3, agreed_total_cents = $4, adjustment_reason = $5, repair_days = $6,
    decline_reason = $7, decline_text = $8, decline_proposals = $9, final_total_cents = $10, completed_at = $11,
    thread_closes_at = $12, approved_changes_cents = $13, repairer_labels = $14, updated_at = $15
WHERE id = $1;

-- name: InsertCaseEvent :exec
INSERT INTO case_events (
    request_id, submission_id, from_status, to_status, actor, kind, total_cents, slot_start, decline_reason, text, occurred_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: ListCaseEvents :many
SELECT * FROM case_events WHERE request_id = $1 ORDER BY id;

-- name: GetShopContact :one
SELECT repairers.business_name, repairers.phone, repairers.address, repairers.postcode, repairers.city, sqlc.embed(users)
FROM repairers
JOIN users ON users.id = repairers.owner_id
WHERE repairers.id = $1;

-- name: ListOverdueRequests :many
SELECT id FROM requests WHERE deadline_at <= @now::timestamptz ORDER BY deadline_at LIMIT @row_limit;

-- name: ListCallerOverdueRequests :many
SELECT owned.id FROM requests AS owned
WHERE (owned.user_id = @user_id OR owned.device_hash = @device_hash) AND owned.deadline_at <= @now::timestamptz
UNION ALL
SELECT submitted.id FROM submissions
JOIN requests AS submitted ON submitted.id = submissions.request_id
WHERE submissions.repairer_id = @repairer_id AND submissions.status IN ('awaiting', 'accepted')
  AND submitted.deadline_at <= @now::timestamptz;

-- name: ListRequestsToRemind :many
SELECT request_id FROM submissions
WHERE status = 'awaiting' AND reminder_at <= @now::timestamptz
ORDER BY reminder_at
LIMIT @row_limit;

-- name: ClaimReminder :execrows
UPDATE submissions SET reminder_at = NULL
WHERE request_id = @request_id AND status = 'awaiting' AND reminder_at <= @now::timestamptz;

-- name: LockUnbookedRequests :many
SELECT * FROM requests
WHERE id IN (SELECT request_id FROM submissions WHERE repairer_id = $1 AND submissions.status IN ('awaiting', 'accepted'))
ORDER BY id FOR NO KEY UPDATE;
