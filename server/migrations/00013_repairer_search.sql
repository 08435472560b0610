-- +goose Up
-- A text contains a search term when one of its suffixes starts with it, so a GIN index of suffixes
-- answers a substring search without an extension. Suffixes are cut to 14 characters, the length
-- of a SIRET. The cost keeps the planner from calling the function on every row.
CREATE FUNCTION list_suffixes(content text) RETURNS tsvector IMMUTABLE PARALLEL SAFE COST 10000 LANGUAGE sql
RETURN array_to_tsvector(ARRAY(SELECT substr(content, start, 14) FROM generate_series(1, length(content)) AS start));

CREATE INDEX repairers_search_idx ON repairers USING gin ((list_suffixes(folded_name) || list_suffixes(reg_number)))
WITH (fastupdate = off);

-- +goose Down
DROP INDEX repairers_search_idx;
DROP FUNCTION list_suffixes;
