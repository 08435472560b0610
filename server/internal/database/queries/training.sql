-- name: ListLabelledPhotos :many
-- A photo that several items show has one row, with the label of the first job that was completed.
SELECT DISTINCT ON (submission_photos.media_key)
       submission_photos.media_key, submissions.request_id, submission_photos.item_id, submissions.repairer_labels
FROM users
JOIN requests ON requests.user_id = users.id
JOIN submissions ON submissions.request_id = requests.id
JOIN submission_photos ON submission_photos.submission_id = submissions.id
WHERE users.allows_training
  AND submissions.repairer_labels @> jsonb_build_array(jsonb_build_object('itemId', submission_photos.item_id))
ORDER BY submission_photos.media_key, submissions.completed_at, submission_photos.item_id;
