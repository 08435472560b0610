-- name: GetShopTotals :one
SELECT count(*) FILTER (WHERE status = 'completed')::integer AS completed_count,
       coalesce(round(avg(final_total_cents)), 0)::bigint AS average_ticket_cents,
       count(*) FILTER (WHERE agreed_total_cents IS NOT NULL)::integer AS accepted_count,
       count(*) FILTER (WHERE agreed_total_cents IS NOT NULL OR decline_reason <> 'suspended')::integer AS answered_count,
       (SELECT count(DISTINCT request_id) FROM bookings WHERE bookings.repairer_id = @repairer_id)::integer AS booked_request_count,
       (SELECT count(DISTINCT request_id) FROM quotes WHERE quotes.repairer_id = @repairer_id)::integer AS quoted_request_count
FROM submissions
WHERE submissions.repairer_id = @repairer_id;

-- name: CountCasesByMonth :many
SELECT date_trunc('month', completed_at AT TIME ZONE 'Europe/Paris')::date AS month, count(*)::integer AS case_count
FROM submissions
WHERE repairer_id = @repairer_id AND completed_at >= @completed_from::timestamptz
GROUP BY month;

-- name: CountReviewsByStars :many
SELECT stars, count(*)::integer AS review_count FROM reviews WHERE repairer_id = $1 AND is_latest GROUP BY stars;
