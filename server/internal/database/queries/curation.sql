-- name: InsertDecision :exec
INSERT INTO decisions (repairer_id, kind, note, curator_id, decided_at) VALUES ($1, $2, $3, $4, $5);

-- name: SetRepairerStatus :exec
UPDATE repairers SET status = $2, status_changed_at = $3 WHERE id = $1;

-- name: SetRepairerIdentity :exec
UPDATE repairers SET business_name = $2, folded_name = $3, reg_number = $4 WHERE id = $1 AND status <> 'deleted';

-- name: ListDecisions :many
SELECT decisions.kind, decisions.note, decisions.decided_at, users.name AS curator_name
FROM decisions
LEFT JOIN users ON users.id = decisions.curator_id
WHERE decisions.repairer_id = $1
ORDER BY decisions.id DESC;

-- name: GetShopState :one
SELECT EXISTS (SELECT FROM slot_templates WHERE slot_templates.repairer_id = @repairer_id) AS has_template,
       coalesce((
           SELECT CASE WHEN kind IN ('reject', 'suspend') THEN note END
           FROM decisions WHERE decisions.repairer_id = @repairer_id ORDER BY id DESC LIMIT 1
       ), '')::text AS status_note;

-- name: CountActiveSubmissions :one
-- A submission whose deadline has passed is closed, even when no transaction has recorded it yet.
SELECT count(*) FILTER (WHERE submissions.status IN ('awaiting', 'accepted') AND requests.deadline_at > @now::timestamptz)::integer
           AS unbooked_count,
       count(*) FILTER (WHERE submissions.status IN ('booked', 'in_repair'))::integer AS booked_count
FROM submissions
JOIN requests ON requests.id = submissions.request_id
WHERE submissions.repairer_id = @repairer_id AND submissions.status IN ('awaiting', 'accepted', 'booked', 'in_repair');

-- name: ListPendingRepairers :many
SELECT * FROM repairers
WHERE status = 'pending' AND (strpos(folded_name, @search::text) > 0 OR strpos(reg_number, @search::text) > 0)
  AND (status_changed_at, id) > (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY status_changed_at, id
LIMIT @row_limit;

-- name: ListRepairersByName :many
SELECT * FROM repairers
WHERE status = @status AND (strpos(folded_name, @search::text) > 0 OR strpos(reg_number, @search::text) > 0)
  AND (folded_name, id) > (@cursor_text::text, @cursor_id::uuid)
ORDER BY folded_name, id
LIMIT @row_limit;

-- name: ListRepairersBySuffix :many
-- It returns candidates for a search that is not empty, in no order. The search has only letters and digits.
SELECT id FROM repairers
WHERE list_suffixes(folded_name) || list_suffixes(reg_number) @@ (left(@search::text, 14) || ':*')::tsquery
LIMIT @row_limit;

-- name: ListCandidatesByName :many
-- ListRepairersByName among a few repairers. MATERIALIZED keeps the planner from scanning the name index.
WITH candidates AS MATERIALIZED (SELECT * FROM repairers WHERE repairers.id = ANY (@ids::uuid[]))
SELECT * FROM candidates
WHERE status = @status::text AND (strpos(folded_name, @search::text) > 0 OR strpos(reg_number, @search::text) > 0)
  AND (folded_name, id) > (@cursor_text::text, @cursor_id::uuid)
ORDER BY folded_name, id
LIMIT @row_limit;
