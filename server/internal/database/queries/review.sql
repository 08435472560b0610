-- name: InsertReview :exec
INSERT INTO reviews (id, repairer_id, booking_id, author_id, stars, text, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: SupersedeReviews :many
UPDATE reviews SET is_latest = false WHERE author_id = $1 AND repairer_id = $2 AND is_latest RETURNING stars;

-- name: AddToRating :exec
UPDATE repairers SET rating_sum = rating_sum + @star_count, rating_count = rating_count + @review_count WHERE id = @id;

-- name: GetBookingReview :one
SELECT sqlc.embed(reviews), users.name AS author_name
FROM reviews
LEFT JOIN users ON users.id = reviews.author_id
WHERE reviews.booking_id = $1;

-- name: ListReviews :many
SELECT sqlc.embed(reviews), users.name AS author_name
FROM reviews
LEFT JOIN users ON users.id = reviews.author_id
WHERE reviews.repairer_id = @repairer_id AND reviews.is_latest
  AND (reviews.created_at, reviews.id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY reviews.created_at DESC, reviews.id DESC
LIMIT @row_limit;
