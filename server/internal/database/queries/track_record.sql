-- name: GetTrackRecord :one
SELECT count(responded_at) AS reply_count,
       coalesce(percentile_cont(0.5) WITHIN GROUP (ORDER BY extract(epoch FROM responded_at - submitted_at)), 0)::float8
           AS median_reply_seconds,
       count(final_total_cents) AS completed_count,
       count(*) FILTER (WHERE final_total_cents <= submissions.total_cents) AS within_estimate_count,
       count(*) FILTER (WHERE submissions.status = 'cancelled' AND EXISTS (
           SELECT FROM case_events
           WHERE case_events.request_id = submissions.request_id AND case_events.submission_id = submissions.id
             AND from_status = 'in_repair' AND to_status = 'cancelled' AND actor = 'repairer'
       )) AS cancelled_repair_count
FROM submissions
WHERE repairer_id = $1;
