-- name: InsertRequestIfAbsent :execrows
INSERT INTO requests (id, device_hash, status, reason, version, created_at, expires_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO NOTHING;

-- name: LockRequest :one
SELECT * FROM requests WHERE id = $1 FOR NO KEY UPDATE;

-- name: SetRequestStatus :exec
UPDATE requests SET status = $2 WHERE id = $1;

-- name: InsertCaseEvent :exec
INSERT INTO case_events (request_id, from_status, to_status, actor, occurred_at)
VALUES ($1, $2, $3, $4, $5);

-- name: ListCaseEvents :many
SELECT * FROM case_events WHERE request_id = $1 ORDER BY id;
