-- +goose Up
CREATE TABLE media (
    key         uuid PRIMARY KEY,
    purpose     text NOT NULL CHECK (purpose IN ('damage', 'repairer', 'message')),
    -- The uploader: an account, or the SHA-256 of a guest's device id.
    user_id     uuid REFERENCES users,
    device_hash bytea CHECK (length(device_hash) = 32),
    width       integer NOT NULL CHECK (width > 0),
    height      integer NOT NULL CHECK (height > 0),
    -- The classifier's output for a damage photo. NULL until a classification succeeds.
    prediction  jsonb,
    created_at  timestamptz NOT NULL,
    -- When the photo is deleted unless it is attached. NULL once it was found attached.
    retention_check_at timestamptz,
    CHECK (user_id IS NULL OR device_hash IS NULL)
);

CREATE INDEX media_user_id_idx ON media (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX media_device_hash_idx ON media (device_hash) WHERE device_hash IS NOT NULL;
CREATE INDEX media_retention_check_at_idx ON media (retention_check_at) WHERE retention_check_at IS NOT NULL;

-- +goose Down
DROP TABLE media;
