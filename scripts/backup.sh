#!/bin/sh
# Usage: backup.sh <new folder>, with DATABASE_URL and MEDIA_DIR set. The servers may keep running.
set -eu
: "${DATABASE_URL:?is missing}" "${MEDIA_DIR:?is missing}" "${1:?Name a new folder for the backup.}"
umask 077
mkdir -p "$(dirname "$1")"
mkdir "$1"

# The database goes first. A file is stored before its row, so every row in the dump finds its file.
pg_dump --format=custom --file="$1/unfinished.dump" --dbname="$DATABASE_URL"
# tar answers 1 when an upload or a deletion changed the folder while it was read.
tar -cf "$1/media.tar" -C "$MEDIA_DIR" . || [ $? -eq 1 ]
tar -tf "$1/media.tar" >/dev/null
mv "$1/unfinished.dump" "$1/database.dump"
echo "Backed up to $1."
