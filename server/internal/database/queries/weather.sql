-- name: LockForecasts :exec
-- The mode excludes other imports, and no reader.
LOCK TABLE forecasts IN EXCLUSIVE MODE;

-- name: DeleteReplacedForecasts :exec
DELETE FROM forecasts WHERE department = ANY (@departments::text[]);

-- name: InsertForecasts :copyfrom
INSERT INTO forecasts (department, day, condition, min_temperature, max_temperature, precipitation_probability, imported_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: ListForecasts :many
SELECT * FROM forecasts
WHERE department = @department AND day >= @today AND imported_at >= @imported_from
ORDER BY day
LIMIT @row_limit;
