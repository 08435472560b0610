-- +goose Up
CREATE TABLE articles (
    id            uuid PRIMARY KEY,
    category      text NOT NULL,
    -- The order in which drivers see the categories. An unknown category gives NULL and is refused.
    category_rank integer NOT NULL GENERATED ALWAYS AS (
        array_position(ARRAY['sell', 'maintain', 'accident_report', 'safety', 'fault_sharing'], category)
    ) STORED,
    language      language NOT NULL,
    title         text NOT NULL CHECK (title <> ''),
    body_markdown text NOT NULL CHECK (body_markdown <> ''),
    is_published  boolean NOT NULL,
    updated_at    timestamptz NOT NULL
);

CREATE TABLE forecasts (
    department                text NOT NULL,
    day                       date NOT NULL,
    condition                 text NOT NULL CHECK (condition IN (
        'clear', 'partly_cloudy', 'cloudy', 'fog', 'rain', 'snow', 'hail', 'thunderstorm'
    )),
    -- In degrees Celsius.
    min_temperature           double precision NOT NULL,
    max_temperature           double precision NOT NULL,
    precipitation_probability integer NOT NULL CHECK (precipitation_probability BETWEEN 0 AND 100),
    imported_at               timestamptz NOT NULL,
    PRIMARY KEY (department, day),
    CHECK (min_temperature <= max_temperature)
);

-- +goose Down
DROP TABLE forecasts, articles;
