-- name: CountAttempt :one
INSERT INTO attempt_counters AS counter (key_hash, attempt_count, expires_at) VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE
SET attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, expires_at;

-- name: DeleteAttemptCounter :exec
DELETE FROM attempt_counters WHERE key_hash = $1;

-- name: DeleteExpiredAttemptCounters :exec
DELETE FROM attempt_counters WHERE expires_at <= $1;
