-- name: InsertPendingEmail :exec
-- A recipient that is deleting its account is skipped: waiting for its row would invert the lock order.
INSERT INTO pending_emails (id, recipient_id, request_id, content, expires_at)
SELECT @id, sqlc.narg(recipient_id)::uuid, sqlc.narg(request_id)::uuid, @content, @expires_at
WHERE sqlc.narg(recipient_id)::uuid IS NULL
   OR EXISTS (SELECT FROM users WHERE users.id = sqlc.narg(recipient_id)::uuid FOR KEY SHARE SKIP LOCKED);

-- name: GetPendingEmail :one
SELECT content FROM pending_emails WHERE id = @id AND expires_at > @now;

-- name: DeletePendingEmail :exec
DELETE FROM pending_emails WHERE id = $1;

-- name: DeleteRequestEmails :exec
DELETE FROM pending_emails WHERE request_id = ANY (@request_ids::uuid[]);

-- name: DeleteExpiredEmails :exec
DELETE FROM pending_emails WHERE expires_at <= $1;

-- name: CountPendingEmails :one
SELECT count(*) FROM pending_emails;
