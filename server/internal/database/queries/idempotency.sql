-- name: ClaimIdempotencyKey :one
-- The update changes nothing: it waits for a concurrent claim, and returns that claim's row.
INSERT INTO idempotency_keys AS claim (key_hash, result_id, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (key_hash) DO UPDATE SET result_id = claim.result_id
RETURNING result_id;

-- name: DeleteExpiredIdempotencyKeys :exec
DELETE FROM idempotency_keys WHERE expires_at <= $1;

-- name: HasIdempotencyKey :one
SELECT EXISTS (SELECT FROM idempotency_keys WHERE key_hash = $1);
