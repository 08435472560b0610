#!/bin/sh
# Copies DATABASE_URL and MEDIA_DIRECTORY into a new directory. The servers can keep running.
set -eu
backup_directory=${1:?usage: backup.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"
MEDIA_DIRECTORY=$(cd "$MEDIA_DIRECTORY" && pwd)
umask 077
mkdir "$backup_directory"
cd "$backup_directory"

# The session's lock, which the query TryLockPhotoFiles shares, postpones the deletion of files until it
# ends. The dump and the list of files read one snapshot, so the backup has the files of exactly its rows.
# psql ignores the status of a command, hence the renaming on success.
psql --no-psqlrc --quiet --set ON_ERROR_STOP=1 --output /dev/null --dbname="$DATABASE_URL" <<'SQL'
SELECT pg_advisory_lock(4652001);
BEGIN ISOLATION LEVEL REPEATABLE READ;
SELECT pg_export_snapshot() AS snapshot \gset
\setenv SNAPSHOT :snapshot
\! pg_dump --snapshot="$SNAPSHOT" --format=custom --file=database.partial --dbname="$DATABASE_URL" && mv database.partial database.dump
\copy (SELECT format('%s/%s-%s.jpg', left(key::text, 2), key, size) FROM media, unnest('{full,thumbnail}'::text[]) AS size) TO media.list
COMMIT;
\! (cd "$MEDIA_DIRECTORY" && while read -r path; do if [ -e "$path" ]; then echo "$path"; else echo "backup.sh: $path is missing" >&2; fi; done | tar -cf - -T -) <media.list >media.partial && mv media.partial media.tar
SQL

if [ ! -f database.dump ] || [ ! -f media.tar ]; then
  echo "backup.sh: $backup_directory is incomplete" >&2
  exit 1
fi
