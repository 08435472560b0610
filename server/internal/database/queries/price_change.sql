-- name: InsertPriceChange :one
INSERT INTO price_changes (id, submission_id, status, amount_cents, reason, created_at)
VALUES ($1, $2, 'pending', $3, $4, $5)
RETURNING *;

-- name: UpdatePriceChange :exec
UPDATE price_changes SET status = $2, answered_at = $3 WHERE id = $1;

-- name: GetPriceChange :one
SELECT price_changes.status, submissions.request_id
FROM price_changes
JOIN submissions ON submissions.id = price_changes.submission_id
WHERE price_changes.id = $1;

-- name: ListPriceChanges :many
SELECT * FROM price_changes WHERE submission_id = ANY (@submission_ids::uuid[]) ORDER BY sequence;
