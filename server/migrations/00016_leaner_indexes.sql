-- +goose Up
-- One ordered scan of an index lists the cases of an account or of a guest.
DROP INDEX requests_user_id_idx;
CREATE INDEX requests_user_id_idx ON requests (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX requests_cases_idx ON requests (coalesce(uuid_send(user_id), device_hash), is_open, updated_at, id)
INCLUDE (user_id, device_hash, number, status, submission_id, deadline_at) WHERE submission_id IS NOT NULL;

-- A calendar and a list of cases read bookings from these indexes alone.
DROP INDEX bookings_slot_start_idx, bookings_one_current_idx;
CREATE INDEX bookings_slot_start_idx ON bookings (repairer_id, slot_start, submission_id) INCLUDE (slot_end, id) WHERE status = 'booked';
CREATE UNIQUE INDEX bookings_one_current_idx ON bookings (submission_id) INCLUDE (slot_start) WHERE status <> 'released';

-- Every transition writes both tables, and in each of them one index can do the work of two.
ALTER TABLE case_events DROP CONSTRAINT case_events_pkey, ADD PRIMARY KEY (request_id, id);
DROP INDEX case_events_request_id_idx;

ALTER TABLE submissions DROP CONSTRAINT submissions_id_request_id_key CASCADE, ADD UNIQUE (request_id, id);
ALTER TABLE requests ADD FOREIGN KEY (submission_id, id) REFERENCES submissions (id, request_id);
ALTER TABLE bookings ADD FOREIGN KEY (submission_id, request_id) REFERENCES submissions (id, request_id) ON DELETE CASCADE;
DROP INDEX submissions_request_id_idx;

-- Requests, repairers and quotes are never deleted, so no query reads this index. Checking either key
-- locks, and so writes, a row that the transaction does not otherwise touch. The submission of a
-- booking still references the same quote, and a submission its repairer.
DROP INDEX quotes_request_id_idx;
ALTER TABLE quotes DROP CONSTRAINT quotes_repairer_id_fkey;
ALTER TABLE bookings DROP CONSTRAINT bookings_quote_id_fkey;

-- +goose Down
ALTER TABLE bookings ADD FOREIGN KEY (quote_id) REFERENCES quotes;
ALTER TABLE quotes ADD FOREIGN KEY (repairer_id) REFERENCES repairers;
CREATE INDEX quotes_request_id_idx ON quotes (request_id);

CREATE INDEX submissions_request_id_idx ON submissions (request_id);
ALTER TABLE submissions DROP CONSTRAINT submissions_request_id_id_key CASCADE, ADD UNIQUE (id, request_id);
ALTER TABLE requests ADD FOREIGN KEY (submission_id, id) REFERENCES submissions (id, request_id);
ALTER TABLE bookings ADD FOREIGN KEY (submission_id, request_id) REFERENCES submissions (id, request_id) ON DELETE CASCADE;

CREATE INDEX case_events_request_id_idx ON case_events (request_id, id);
ALTER TABLE case_events DROP CONSTRAINT case_events_pkey, ADD PRIMARY KEY (id);

DROP INDEX bookings_slot_start_idx, bookings_one_current_idx, requests_cases_idx, requests_user_id_idx;
CREATE INDEX bookings_slot_start_idx ON bookings (repairer_id, slot_start, submission_id) WHERE status = 'booked';
CREATE UNIQUE INDEX bookings_one_current_idx ON bookings (submission_id) WHERE status <> 'released';
CREATE INDEX requests_user_id_idx ON requests (user_id, is_open, updated_at, id) WHERE user_id IS NOT NULL;
