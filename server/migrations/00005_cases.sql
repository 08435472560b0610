-- +goose Up
CREATE DOMAIN decline_reason AS text CHECK (VALUE IN (
    'no_capacity', 'out_of_scope', 'photos_unusable', 'damage_underestimated', 'other', 'timeout', 'suspended'
));

-- One attempt with one repairer. The lock on its request guards it, its bookings and its messages.
CREATE TABLE submissions (
    id                    uuid PRIMARY KEY,
    request_id            uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
    repairer_id           uuid NOT NULL REFERENCES repairers,
    quote_id              uuid NOT NULL REFERENCES quotes,
    status                text NOT NULL CHECK (status IN (
        'awaiting', 'accepted', 'declined', 'withdrawn', 'booked', 'in_repair', 'completed', 'cancelled', 'expired'
    )),
    -- The request and its quote as they were submitted.
    items_revision        integer NOT NULL,
    reason                text NOT NULL,
    city                  text NOT NULL,
    distance_km           double precision NOT NULL,
    items_snapshot        jsonb NOT NULL,
    price_snapshot        jsonb NOT NULL,
    total_cents           bigint NOT NULL CHECK (total_cents > 0),
    submitted_at          timestamptz NOT NULL,
    response_deadline     timestamptz NOT NULL,
    -- NULL once the repairer was reminded.
    reminder_at           timestamptz,
    -- The repairer's first acceptance or refusal.
    responded_at          timestamptz,
    agreed_total_cents    bigint,
    adjustment_reason     text,
    repair_days           integer CHECK (repair_days BETWEEN 1 AND 30),
    decline_reason        decline_reason,
    decline_text          text NOT NULL DEFAULT '',
    decline_proposals     jsonb NOT NULL DEFAULT '[]',
    final_total_cents     bigint CHECK (final_total_cents > 0),
    completed_at          timestamptz,
    -- NULL while the submission is active.
    thread_closes_at      timestamptz,
    last_message_sequence bigint,
    updated_at            timestamptz NOT NULL,
    UNIQUE (id, request_id),
    CHECK (agreed_total_cents * 10 BETWEEN total_cents * 7 AND total_cents * 13),
    CHECK ((agreed_total_cents <> total_cents) = (adjustment_reason IS NOT NULL)),
    CHECK (num_nulls(agreed_total_cents, repair_days) IN (0, 2)),
    CHECK (agreed_total_cents IS NOT NULL OR status NOT IN ('accepted', 'booked', 'in_repair', 'completed')),
    CHECK ((status = 'declined') = (decline_reason IS NOT NULL)),
    CHECK ((status = 'completed') = (final_total_cents IS NOT NULL)),
    CHECK ((status = 'completed') = (completed_at IS NOT NULL))
);

ALTER TABLE requests ADD FOREIGN KEY (submission_id, id) REFERENCES submissions (id, request_id);

CREATE UNIQUE INDEX submissions_one_active_idx ON submissions (request_id)
WHERE status IN ('awaiting', 'accepted', 'booked', 'in_repair');
CREATE INDEX submissions_request_id_idx ON submissions (request_id);
CREATE INDEX submissions_active_idx ON submissions (repairer_id, status, response_deadline, id)
WHERE status IN ('awaiting', 'accepted', 'booked', 'in_repair');
CREATE INDEX submissions_updated_at_idx ON submissions (repairer_id, updated_at, id);
CREATE INDEX submissions_threads_idx ON submissions (repairer_id, last_message_sequence)
WHERE last_message_sequence IS NOT NULL;
CREATE INDEX submissions_reminder_at_idx ON submissions (reminder_at) WHERE status = 'awaiting';

CREATE TABLE submission_photos (
    submission_id uuid NOT NULL REFERENCES submissions ON DELETE CASCADE,
    item_id       uuid NOT NULL,
    position      integer NOT NULL,
    media_key     uuid NOT NULL REFERENCES media,
    PRIMARY KEY (submission_id, item_id, position)
);

CREATE INDEX submission_photos_media_key_idx ON submission_photos (media_key);

-- Every photo that a request holds, now or through a submission.
CREATE VIEW request_media AS
SELECT request_id, media_key FROM damage_item_photos
UNION ALL
SELECT submissions.request_id, submission_photos.media_key
FROM submission_photos
JOIN submissions ON submissions.id = submission_photos.submission_id;

CREATE TABLE case_events (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    request_id     uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
    -- The submission that was active, whose repairer sees the event.
    submission_id  uuid REFERENCES submissions ON DELETE CASCADE,
    -- NULL in the event that creates the request.
    from_status    request_status,
    to_status      request_status NOT NULL,
    actor          text NOT NULL CHECK (actor IN ('driver', 'repairer', 'server')),
    -- NULL for the steps of an estimate, which the timeline omits.
    kind           text,
    total_cents    bigint,
    slot_start     timestamptz,
    decline_reason decline_reason,
    text           text,
    occurred_at    timestamptz NOT NULL
);

CREATE INDEX case_events_request_id_idx ON case_events (request_id, id);

-- Capacity is checked under the lock on the repairer.
CREATE TABLE bookings (
    id                uuid PRIMARY KEY,
    submission_id     uuid NOT NULL,
    request_id        uuid NOT NULL,
    quote_id          uuid NOT NULL REFERENCES quotes,
    repairer_id       uuid NOT NULL REFERENCES repairers,
    status            text NOT NULL CHECK (status IN ('booked', 'done', 'cancelled', 'no_show', 'released')),
    slot_start        timestamptz NOT NULL,
    slot_end          timestamptz NOT NULL,
    expected_ready_on date NOT NULL,
    -- The number of changes, which orders the calendar attachments.
    revision          integer NOT NULL DEFAULT 0,
    -- NULL once the driver has deleted its account.
    vehicle_plate     text,
    vehicle_make      text,
    vehicle_model     text,
    vehicle_year      integer,
    created_at        timestamptz NOT NULL,
    FOREIGN KEY (submission_id, request_id) REFERENCES submissions (id, request_id) ON DELETE CASCADE,
    CHECK (slot_start < slot_end),
    CHECK (num_nulls(vehicle_plate, vehicle_make, vehicle_model, vehicle_year) IN (0, 4))
);

CREATE UNIQUE INDEX bookings_one_current_idx ON bookings (submission_id) WHERE status <> 'released';
CREATE INDEX bookings_request_id_idx ON bookings (request_id);
CREATE INDEX bookings_repairer_id_idx ON bookings (repairer_id, request_id);
CREATE INDEX bookings_slot_start_idx ON bookings (repairer_id, slot_start, submission_id) WHERE status = 'booked';

CREATE TABLE messages (
    id            uuid PRIMARY KEY,
    sequence      bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    submission_id uuid NOT NULL REFERENCES submissions ON DELETE CASCADE,
    sender        text NOT NULL CHECK (sender IN ('driver', 'repairer')),
    text          text NOT NULL CHECK (length(text) <= 2000),
    sent_at       timestamptz NOT NULL,
    is_read       boolean NOT NULL DEFAULT false
);

CREATE INDEX messages_submission_id_idx ON messages (submission_id, sequence);
CREATE INDEX messages_unread_idx ON messages (submission_id, sender) WHERE NOT is_read;

-- A review outlives its author's account and its booking, so that ratings hold.
CREATE TABLE reviews (
    id          uuid PRIMARY KEY,
    repairer_id uuid NOT NULL REFERENCES repairers,
    booking_id  uuid UNIQUE REFERENCES bookings ON DELETE SET NULL,
    author_id   uuid REFERENCES users ON DELETE SET NULL,
    stars       integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text        text NOT NULL CHECK (length(text) <= 1000),
    -- Only a driver's latest review of a repairer is listed and counted in its rating.
    is_latest   boolean NOT NULL DEFAULT true,
    created_at  timestamptz NOT NULL
);

CREATE UNIQUE INDEX reviews_one_latest_idx ON reviews (author_id, repairer_id) WHERE is_latest;
CREATE INDEX reviews_author_id_idx ON reviews (author_id);
CREATE INDEX reviews_created_at_idx ON reviews (repairer_id, created_at, id) WHERE is_latest;

-- An email that waits for delivery. Its job holds only the id, and the row is deleted once it is sent.
CREATE TABLE pending_emails (
    id           uuid PRIMARY KEY,
    recipient_id uuid REFERENCES users ON DELETE CASCADE,
    request_id   uuid REFERENCES requests ON DELETE CASCADE,
    content      jsonb NOT NULL,
    expires_at   timestamptz NOT NULL
);

CREATE INDEX pending_emails_recipient_id_idx ON pending_emails (recipient_id);
CREATE INDEX pending_emails_request_id_idx ON pending_emails (request_id);

-- +goose Down
DROP VIEW request_media;
DROP TABLE pending_emails, reviews, messages, bookings, case_events, submission_photos, submissions CASCADE;
DROP DOMAIN decline_reason;
