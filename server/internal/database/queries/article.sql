-- name: UpsertArticle :one
INSERT INTO articles (id, category, language, title, body_markdown, is_published, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE
SET category = excluded.category, language = excluded.language, title = excluded.title,
    body_markdown = excluded.body_markdown, is_published = excluded.is_published, updated_at = excluded.updated_at
RETURNING *;

-- name: DeleteArticle :exec
DELETE FROM articles WHERE id = $1;

-- name: ListPublishedArticles :many
SELECT * FROM articles
WHERE is_published AND language = @language
  AND (category_rank, title, id) > (@cursor_number::bigint, @cursor_text::text, @cursor_id::uuid)
ORDER BY category_rank, title, id
LIMIT @row_limit;

-- name: ListAllArticles :many
SELECT * FROM articles
WHERE (updated_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY updated_at DESC, id DESC
LIMIT @row_limit;
