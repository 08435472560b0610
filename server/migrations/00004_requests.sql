-- +goose Up
CREATE DOMAIN request_status AS text CHECK (VALUE IN (
    'draft', 'analysed', 'quoted', 'awaiting_repairer', 'accepted', 'declined',
    'booked', 'in_repair', 'completed', 'cancelled', 'expired'
));
CREATE DOMAIN damage_type AS text CHECK (VALUE IN (
    'scratch', 'dent', 'crack', 'broken_glass', 'paint', 'other'
));

CREATE TABLE requests (
    id               uuid PRIMARY KEY,
    -- The source of the reference that people quote.
    number           bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    -- The owner: an account, the SHA-256 of a guest's device id, or neither once anonymised.
    user_id          uuid REFERENCES users,
    device_hash      bytea CHECK (length(device_hash) = 32),
    status           request_status NOT NULL,
    is_open          boolean NOT NULL GENERATED ALWAYS AS (status NOT IN ('completed', 'cancelled', 'expired')) STORED,
    -- The latest submission.
    submission_id    uuid,
    reason           text NOT NULL CHECK (reason IN ('impact', 'lease_return', 'renovation', 'glass', 'appraisal')),
    -- The client's edit counter, which orders its saves.
    version          integer NOT NULL CHECK (version > 0),
    -- Raised by every edit and correction. A quote for an earlier revision has lapsed.
    items_revision   integer NOT NULL DEFAULT 0,
    postcode         text,
    city             text,
    lat              double precision,
    lng              double precision,
    -- The driver's latest search for quotes.
    search_sort      text NOT NULL DEFAULT 'closest' CHECK (search_sort IN ('closest', 'cheapest', 'best_rated')),
    search_services  text[] NOT NULL DEFAULT '{}',
    search_radius_km integer NOT NULL DEFAULT 30 CHECK (search_radius_km IN (30, 60)),
    -- Where a guest is told of the reply.
    guest_email      text,
    guest_language   language,
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL,
    expires_at       timestamptz NOT NULL,
    -- The next instant at which the server changes the request on its own.
    deadline_at      timestamptz,
    CHECK (user_id IS NULL OR device_hash IS NULL),
    CHECK (user_id IS NOT NULL OR status NOT IN ('booked', 'in_repair')),
    CHECK (submission_id IS NOT NULL OR status IN ('draft', 'analysed', 'quoted', 'cancelled', 'expired')),
    CHECK (num_nulls(guest_email, guest_language) IN (0, 2)),
    CHECK (guest_email IS NULL OR device_hash IS NOT NULL),
    CHECK (num_nulls(postcode, city, lat, lng) IN (0, 4))
);

CREATE INDEX requests_user_id_idx ON requests (user_id, is_open, updated_at, id) WHERE user_id IS NOT NULL;
CREATE INDEX requests_device_hash_idx ON requests (device_hash) WHERE device_hash IS NOT NULL;
CREATE INDEX requests_deadline_at_idx ON requests (deadline_at) WHERE deadline_at IS NOT NULL;

CREATE TABLE damage_items (
    request_id         uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
    id                 uuid NOT NULL,
    position           integer NOT NULL CHECK (position BETWEEN 0 AND 5),
    zone               text NOT NULL CHECK (zone IN (
        'front_bumper', 'rear_bumper', 'left_door', 'right_door', 'wing',
        'bonnet', 'roof', 'glass', 'mirror', 'other'
    )),
    glass_panel        text CHECK (glass_panel IN ('windscreen', 'rear_window', 'side_window')),
    note               text NOT NULL CHECK (length(note) <= 500),
    detected_type      damage_type,
    detected_severity  integer CHECK (detected_severity BETWEEN 1 AND 3),
    confidence         double precision CHECK (confidence BETWEEN 0 AND 1),
    corrected_type     damage_type,
    corrected_severity integer CHECK (corrected_severity BETWEEN 1 AND 3),
    PRIMARY KEY (request_id, id),
    UNIQUE (request_id, position),
    CHECK ((zone = 'glass') = (glass_panel IS NOT NULL)),
    CHECK (num_nulls(detected_type, detected_severity, confidence) IN (0, 3)),
    CHECK (num_nulls(corrected_type, corrected_severity) IN (0, 2))
);

CREATE TABLE damage_item_photos (
    request_id uuid NOT NULL,
    item_id    uuid NOT NULL,
    position   integer NOT NULL CHECK (position BETWEEN 0 AND 2),
    media_key  uuid NOT NULL REFERENCES media,
    PRIMARY KEY (request_id, item_id, position),
    FOREIGN KEY (request_id, item_id) REFERENCES damage_items ON DELETE CASCADE
);

CREATE INDEX damage_item_photos_media_key_idx ON damage_item_photos (media_key);

-- Every quote that a driver was shown, lapsed ones included.
CREATE TABLE quotes (
    id             uuid PRIMARY KEY,
    request_id     uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
    items_revision integer NOT NULL,
    repairer_id    uuid NOT NULL REFERENCES repairers,
    -- Distance and rank in the latest search that returned the quote.
    distance_km    double precision NOT NULL CHECK (distance_km >= 0),
    rank           integer NOT NULL CHECK (rank BETWEEN 1 AND 3),
    total_cents    bigint NOT NULL CHECK (total_cents > 0),
    -- The lines, rates and offer, as an estimate.Price.
    price          jsonb NOT NULL,
    created_at     timestamptz NOT NULL
);

CREATE INDEX quotes_request_id_idx ON quotes (request_id);
CREATE INDEX quotes_repairer_id_idx ON quotes (repairer_id, request_id);

-- +goose Down
DROP TABLE quotes, damage_item_photos, damage_items, requests;
DROP DOMAIN damage_type, request_status;
