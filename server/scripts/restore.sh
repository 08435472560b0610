#!/bin/sh
# Restores a directory written by backup.sh into MEDIA_DIRECTORY and the empty database at DATABASE_URL.
set -eu
backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"
umask 027

pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" "$backup_directory/database.dump"
mkdir -p "$MEDIA_DIRECTORY"
tar -xf "$backup_directory/media.tar" -C "$MEDIA_DIRECTORY"
