#!/bin/sh
# Usage: restore.sh <backup folder>, with the servers stopped, DATABASE_URL naming an empty database and
# MEDIA_DIR set. A database that already has the tables is refused and left as it is.
set -eu
: "${DATABASE_URL:?is missing}" "${MEDIA_DIR:?is missing}" "${1:?Name the folder of the backup.}"

pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" "$1/database.dump"
psql --quiet --no-psqlrc --single-transaction --set=ON_ERROR_STOP=1 --output=/dev/null --dbname="$DATABASE_URL" <<'SQL'
-- Sign-ins that were ended since the backup must not come back.
delete from sign_ins;
delete from sign_in_codes;
-- Phones may hold revisions and versions from after the backup. Leaping past them makes each start afresh.
update users set revision = revision + 1000000;
update content_version set version = setval('content_versions', nextval('content_versions') + 1000000);
analyze;
SQL
mkdir -p "$MEDIA_DIR"
tar -xf "$1/media.tar" -C "$MEDIA_DIR"
echo "Restored from $1."
