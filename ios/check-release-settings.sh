#!/bin/sh
# Xcode build phase: fails a Release build whose settings are unsafe to ship.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if ! printf '%s\n' "${LANYUAN_API_URL:-}" | grep -Eqx 'https://[A-Za-z0-9.-]+'; then
  echo "error: LANYUAN_API_URL must be https://HOST without a port or path, but is '${LANYUAN_API_URL:-}'" >&2
  exit 1
fi

if ! printf '%s\n' "${LANYUAN_MAPBOX_TOKEN:-}" | grep -Eqx '(pk[.].+)?'; then
  echo "error: LANYUAN_MAPBOX_TOKEN must be empty or a public token that starts with 'pk.'" >&2
  exit 1
fi
