-- name: InsertMessage :one
INSERT INTO messages (id, submission_id, sender, text, sent_at) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: SetLastMessage :exec
UPDATE submissions SET last_message_sequence = $2 WHERE id = $1;

-- name: GetMessage :one
SELECT * FROM messages WHERE id = $1 AND submission_id = $2;

-- name: ListMessages :many
SELECT * FROM messages
WHERE submission_id = @submission_id AND sequence < @cursor_sequence
ORDER BY sequence DESC
LIMIT @row_limit;

-- name: MarkMessagesRead :exec
UPDATE messages SET is_read = true
WHERE submission_id = @submission_id AND sender <> @reader AND sequence <= @last_sequence AND NOT is_read;

-- name: ListLastMessages :many
SELECT messages.*
FROM submissions
JOIN messages ON messages.submission_id = submissions.id AND messages.sequence = submissions.last_message_sequence
WHERE submissions.repairer_id = @repairer_id AND submissions.last_message_sequence < @cursor_sequence::bigint
ORDER BY submissions.last_message_sequence DESC
LIMIT @row_limit;
