#!/usr/bin/env bash
# Fails when a generated file is out of date. It leaves the work tree and Git's index alone.
set -euo pipefail

temporary_directory=$(mktemp -d)
trap 'rm -rf "$temporary_directory"' EXIT

cp -R server "$temporary_directory/current"
cp -R "$temporary_directory/current" "$temporary_directory/generated"
go -C "$temporary_directory/generated" generate ./...

if ! (cd "$temporary_directory" && diff -rq current generated) ||
  ! npm run --silent generate:app -- --check; then
  echo 'Generated files are out of date: run `npm run generate`.' >&2
  exit 1
fi
