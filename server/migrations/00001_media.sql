-- +goose Up
CREATE TABLE media (
    key         uuid PRIMARY KEY,
    purpose     text NOT NULL CHECK (purpose IN ('damage', 'repairer', 'message')),
    -- SHA-256 of the uploader's device id.
    device_hash bytea CHECK (length(device_hash) = 32),
    width       integer NOT NULL CHECK (width > 0),
    height      integer NOT NULL CHECK (height > 0),
    -- The classifier's output for a damage photo. NULL until a classification succeeds.
    prediction  jsonb,
    created_at  timestamptz NOT NULL
);

-- +goose Down
DROP TABLE media;
