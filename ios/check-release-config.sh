#!/bin/sh
# An Xcode build phase: fails a release build that has no HTTPS API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_file=${ENVFILE:-.env}
api_url=
if [ -f "$env_file" ]; then
  api_url=$(sed -nE 's/^(export +)?API_URL *= *//p' "$env_file" | tail -n 1 | tr -d "\"'\r")
fi

if ! printf '%s\n' "$api_url" | grep -Eq '^https://[^/ ]+/?$'; then
  echo "error: API_URL in $env_file must be an https:// origin for a release build, received '$api_url'." >&2
  exit 1
fi
