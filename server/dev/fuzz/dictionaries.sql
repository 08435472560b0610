-- Writes the ids of the seeded driver's cases, one quoted value a line. Random ids would only reach 404.
CREATE TEMPORARY VIEW cases AS
SELECT submissions.* FROM submissions
JOIN requests ON requests.id = submissions.request_id
JOIN users ON users.id = requests.user_id AND users.email = 'driver@galbe.test';

\copy (SELECT DISTINCT request_id FROM cases) TO requests.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT id FROM cases) TO submissions.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT quote_id FROM cases) TO quotes.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT id FROM damage_items WHERE request_id IN (SELECT request_id FROM cases)) TO items.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT id FROM bookings WHERE submission_id IN (SELECT id FROM cases)) TO bookings.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT id FROM price_changes WHERE submission_id IN (SELECT id FROM cases)) TO price-changes.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT key FROM media JOIN users ON users.id = user_id WHERE email = 'driver@galbe.test') TO photos.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT media_key FROM case_photos WHERE submission_id IN (SELECT id FROM cases)) TO message-photos.dict (FORMAT csv, FORCE_QUOTE *)
\copy (SELECT id FROM repairers) TO repairers.dict (FORMAT csv, FORCE_QUOTE *)
