-- +goose Up
-- A search ranks every repairer in range, and a shop's statistics read its whole history. The included
-- columns let both read adjacent index entries instead of one table page per row.
DROP INDEX repairers_position_idx, submissions_updated_at_idx, submissions_active_idx, reviews_created_at_idx;

CREATE INDEX repairers_position_idx ON repairers USING gist (point(lng, lat))
INCLUDE (id, lat, lng, body_rate_cents, paint_rate_cents, glass_rate_cents, markup_percent, rating_count, rating_sum, services)
WHERE status = 'approved';

CREATE INDEX submissions_updated_at_idx ON submissions (repairer_id, updated_at, id)
INCLUDE (
    request_id, status, total_cents, agreed_total_cents, final_total_cents, submitted_at, responded_at, completed_at, decline_reason
);

-- Without request_id, the planner would prefer the index above for active submissions too.
CREATE INDEX submissions_active_idx ON submissions (repairer_id, status, response_deadline, id) INCLUDE (request_id)
WHERE status IN ('awaiting', 'accepted', 'booked', 'in_repair');

CREATE INDEX reviews_created_at_idx ON reviews (repairer_id, created_at, id) INCLUDE (stars) WHERE is_latest;

CREATE INDEX repairers_pending_idx ON repairers (status_changed_at, id) WHERE status = 'pending';

-- +goose Down
DROP INDEX repairers_position_idx, submissions_updated_at_idx, submissions_active_idx, reviews_created_at_idx, repairers_pending_idx;
CREATE INDEX repairers_position_idx ON repairers USING gist (point(lng, lat));
CREATE INDEX submissions_updated_at_idx ON submissions (repairer_id, updated_at, id);
CREATE INDEX reviews_created_at_idx ON reviews (repairer_id, created_at, id) WHERE is_latest;
CREATE INDEX submissions_active_idx ON submissions (repairer_id, status, response_deadline, id)
WHERE status IN ('awaiting', 'accepted', 'booked', 'in_repair');
