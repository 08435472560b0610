#!/bin/sh
# Runs Schemathesis against the development server on this machine, and changes its data.
# LOGIN is guest, or a seeded account such as driver, canuts or curator.
set -eu
usage='usage: run.sh PORT LOGIN [SCHEMATHESIS_OPTION...]'
base_url="http://127.0.0.1:${1:?$usage}"
login=${2:?$usage}
shift 2
: "${DATABASE_URL:?must be the database of that server}"
script_directory=$(cd "$(dirname "$0")" && pwd)
working_directory=$(mktemp -d)
trap 'rm -rf "$working_directory"' EXIT
cd "$working_directory"
cp "$script_directory/schemathesis.toml" .
psql --quiet --no-psqlrc --set ON_ERROR_STOP=1 --file "$script_directory/dictionaries.sql" "$DATABASE_URL"

if [ "$login" != guest ]; then
  session=$(curl --silent --show-error --fail "$base_url/auth/sign-in" --header 'Content-Type: application/json' \
    --data "{\"email\": \"$login@galbe.test\", \"password\": \"galbe-dev-password\"}")
  set -- --header "Authorization: Bearer $(echo "$session" | sed 's/.*"token":"\([^"]*\)".*/\1/')" "$@"
fi

PYTHONDONTWRITEBYTECODE=1 SCHEMATHESIS_HOOKS="$script_directory/hooks.py" \
  schemathesis run "$script_directory/../../api/openapi.yaml" --url "$base_url" --max-redirects 0 --warnings off \
  --checks not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance \
  --generation-with-security-parameters false --exclude-operation-id signOut \
  --header 'X-Device-Id: 3f0c7a52-9d0e-4b6f-8a57-6f1d2c9e4b10' "$@"
