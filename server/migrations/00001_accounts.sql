-- +goose Up
CREATE DOMAIN language AS text CHECK (VALUE IN ('en', 'fr'));

CREATE TABLE users (
    id            uuid PRIMARY KEY,
    role          text NOT NULL CHECK (role IN ('driver', 'repairer', 'curator')),
    email         text NOT NULL UNIQUE CHECK (email = lower(email)),
    -- Argon2id, in the PHC string format.
    password_hash text NOT NULL,
    name          text NOT NULL CHECK (name <> ''),
    phone         text NOT NULL,
    language      language NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    token_hash   bytea PRIMARY KEY CHECK (length(token_hash) = 32),
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_last_used_at_idx ON sessions (last_used_at);

CREATE TABLE password_resets (
    user_id       uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE vehicles (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id           uuid NOT NULL,
    plate        text NOT NULL,
    make         text NOT NULL,
    model        text NOT NULL,
    year         integer NOT NULL CHECK (year >= 1900),
    last_used_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, plate)
);

CREATE TABLE attempt_counters (
    -- SHA-256 of the limit's name and subjects, such as an email and a network address.
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE INDEX attempt_counters_expires_at_idx ON attempt_counters (expires_at);

CREATE TABLE idempotency_keys (
    -- SHA-256 of the caller, operation, key and input.
    key_hash   bytea PRIMARY KEY,
    result_id  uuid NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX idempotency_keys_expires_at_idx ON idempotency_keys (expires_at);

-- +goose Down
DROP TABLE idempotency_keys, attempt_counters, vehicles, password_resets, sessions, users;
DROP DOMAIN language;
