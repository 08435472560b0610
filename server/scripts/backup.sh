#!/bin/sh
# Copies DATABASE_URL and MEDIA_DIRECTORY into a new directory. The servers can keep running.
set -eu
backup_directory=${1:?usage: backup.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"
umask 077
mkdir "$backup_directory"

# The database comes first: a photo's files are written before its row, so every dumped row has them.
pg_dump --format=custom --file="$backup_directory/database.dump" --dbname="$DATABASE_URL"

# Listing finished files keeps tar away from directories and temporary files, which change as it reads.
(cd "$MEDIA_DIRECTORY" && find . -name '*.jpg') >"$backup_directory/media.list"
(cd "$MEDIA_DIRECTORY" && tar -cf - -T -) <"$backup_directory/media.list" >"$backup_directory/media.tar"
