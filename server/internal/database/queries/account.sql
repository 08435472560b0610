-- name: InsertUserIfAbsent :execrows
INSERT INTO users (id, role, email, password_hash, name, phone, language, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
ON CONFLICT (email) DO NOTHING;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = $1;

-- name: LockUser :one
-- Unlike LockUserForDeletion, it lets other transactions insert rows that reference the user.
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockUserForDeletion :one
SELECT * FROM users WHERE id = $1 FOR UPDATE;

-- name: UpdateUser :one
UPDATE users
SET name = coalesce(sqlc.narg(name), name),
    phone = coalesce(sqlc.narg(phone), phone),
    language = coalesce(sqlc.narg(language)::text, language),
    allows_training = coalesce(sqlc.narg(allows_training), allows_training)
WHERE id = @id
RETURNING *;

-- name: SetUserPassword :exec
UPDATE users SET password_hash = $2 WHERE id = $1;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = $1;

-- name: InsertSession :exec
INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3);

-- name: GetSession :one
SELECT sessions.user_id, sessions.last_used_at, sessions.role, repairers.id AS repairer_id
FROM sessions
-- The condition on role spares a driver the lookup.
LEFT JOIN repairers ON repairers.owner_id = CASE WHEN sessions.role = 'repairer' THEN sessions.user_id END
WHERE sessions.token_hash = @token_hash AND sessions.last_used_at > @used_after;

-- name: TouchSession :exec
UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE token_hash = $1;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND token_hash IS DISTINCT FROM @kept_token_hash;

-- name: DeleteIdleSessions :exec
DELETE FROM sessions WHERE last_used_at <= $1;

-- name: UpsertPasswordReset :exec
INSERT INTO password_resets (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (user_id) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountPasswordResetAttempt :one
UPDATE password_resets SET attempt_count = attempt_count + 1
WHERE user_id = (SELECT id FROM users WHERE email = @email)
  AND expires_at > @now AND attempt_count < @max_attempt_count
RETURNING user_id, code_hash;

-- name: ConsumePasswordReset :execrows
DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2;

-- name: DeletePasswordReset :exec
DELETE FROM password_resets WHERE user_id = $1;

-- name: DeleteExpiredPasswordResets :exec
DELETE FROM password_resets WHERE expires_at <= $1;
