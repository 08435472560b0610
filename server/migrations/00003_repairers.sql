-- +goose Up
-- Lock a repairer with FOR NO KEY UPDATE. FOR UPDATE would also block the foreign key check of a
-- quote, which runs under its request's lock, and so invert the lock order.
CREATE TABLE repairers (
    id               uuid PRIMARY KEY,
    owner_id         uuid UNIQUE REFERENCES users,
    status           text NOT NULL CHECK (status IN ('pending', 'approved', 'suspended', 'rejected', 'deleted')),
    business_name    text NOT NULL,
    -- business_name without case, accents and separators, for searching and sorting.
    folded_name      text NOT NULL,
    -- A SIRET. It is erased with the account.
    reg_number       text NOT NULL CHECK (reg_number ~ '^[0-9]{14}$' OR status = 'deleted'),
    phone            text NOT NULL,
    address          text NOT NULL,
    postcode         text NOT NULL CHECK (postcode ~ '^[0-9]{5}$'),
    city             text NOT NULL,
    lat              double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng              double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- The repairer gave lat and lng. Otherwise they are those of its commune.
    has_own_position boolean NOT NULL,
    -- Hourly rates before tax. The paint rate includes paint materials.
    body_rate_cents  bigint NOT NULL CHECK (body_rate_cents BETWEEN 3000 AND 20000),
    paint_rate_cents bigint NOT NULL CHECK (paint_rate_cents BETWEEN 5000 AND 30000),
    glass_rate_cents bigint NOT NULL CHECK (glass_rate_cents BETWEEN 3000 AND 20000),
    markup_percent   bigint NOT NULL CHECK (markup_percent BETWEEN 0 AND 50),
    services         text[] NOT NULL CHECK (services <@ ARRAY[
        'bodywork', 'glass', 'appraisal', 'paintless_dent_repair', 'courtesy_car', 'pickup', 'weekend'
    ]),
    rating_count     integer NOT NULL DEFAULT 0,
    rating_sum       integer NOT NULL DEFAULT 0,
    created_at       timestamptz NOT NULL,
    status_changed_at timestamptz NOT NULL,
    CHECK ((status = 'deleted') = (owner_id IS NULL)),
    CHECK (rating_sum BETWEEN rating_count AND 5 * rating_count)
);

CREATE INDEX repairers_position_idx ON repairers USING gist (point(lng, lat));
CREATE UNIQUE INDEX repairers_reg_number_idx ON repairers (reg_number) WHERE status <> 'deleted';
CREATE INDEX repairers_folded_name_idx ON repairers (status, folded_name, id);

-- What a case shows of its repairer, whatever the status. It has the columns of approved_repairers.
CREATE VIEW repairer_profiles AS
SELECT id, business_name, phone, address, postcode, city, lat, lng,
       body_rate_cents, paint_rate_cents, glass_rate_cents, markup_percent,
       services, rating_count, rating_sum
FROM repairers;

-- The only definition of which repairers drivers can see. Every driver-facing query reads it.
CREATE VIEW approved_repairers AS
SELECT id, business_name, phone, address, postcode, city, lat, lng,
       body_rate_cents, paint_rate_cents, glass_rate_cents, markup_percent,
       services, rating_count, rating_sum
FROM repairers
WHERE status = 'approved';

CREATE TABLE repairer_photos (
    repairer_id uuid NOT NULL REFERENCES repairers ON DELETE CASCADE,
    position    integer NOT NULL CHECK (position >= 0),
    media_key   uuid NOT NULL UNIQUE REFERENCES media,
    PRIMARY KEY (repairer_id, position)
);

CREATE TABLE offers (
    id          uuid PRIMARY KEY,
    repairer_id uuid NOT NULL REFERENCES repairers ON DELETE CASCADE,
    title       text NOT NULL,
    body        text NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('pct', 'fixed')),
    -- A percentage for 'pct', and cents before tax for 'fixed'.
    value       bigint NOT NULL CHECK (value > 0),
    -- Inclusive calendar days in Europe/Paris.
    starts_on   date NOT NULL,
    ends_on     date NOT NULL,
    active      boolean NOT NULL DEFAULT true,
    created_at  timestamptz NOT NULL,
    CHECK (kind <> 'pct' OR value <= 50),
    CHECK (starts_on <= ends_on)
);

CREATE INDEX offers_repairer_id_idx ON offers (repairer_id, ends_on);
CREATE INDEX offers_created_at_idx ON offers (created_at DESC, id) WHERE active;

-- One opening range of the weekly template. Times are minutes after midnight in Europe/Paris.
CREATE TABLE slot_templates (
    repairer_id    uuid NOT NULL REFERENCES repairers ON DELETE CASCADE,
    -- 1 is Monday.
    weekday        integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    start_minute   integer NOT NULL CHECK (start_minute >= 0),
    end_minute     integer NOT NULL CHECK (end_minute <= 1440),
    length_minutes integer NOT NULL CHECK (length_minutes BETWEEN 30 AND 240),
    capacity       integer NOT NULL CHECK (capacity BETWEEN 1 AND 20),
    PRIMARY KEY (repairer_id, weekday, start_minute),
    CHECK (start_minute + length_minutes <= end_minute)
);

CREATE TABLE days_off (
    repairer_id uuid NOT NULL REFERENCES repairers ON DELETE CASCADE,
    day         date NOT NULL,
    PRIMARY KEY (repairer_id, day)
);

-- Capacity that a repairer keeps for telephone bookings. The blocks of one repairer do not overlap.
CREATE TABLE slot_blocks (
    repairer_id   uuid NOT NULL REFERENCES repairers ON DELETE CASCADE,
    slot_start    timestamptz NOT NULL,
    slot_end      timestamptz NOT NULL,
    blocked_count integer NOT NULL CHECK (blocked_count > 0),
    PRIMARY KEY (repairer_id, slot_start),
    CHECK (slot_start < slot_end)
);

-- +goose Down
DROP TABLE slot_blocks, days_off, slot_templates, offers, repairer_photos;
DROP VIEW approved_repairers, repairer_profiles;
DROP TABLE repairers;
