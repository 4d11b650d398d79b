#!/bin/sh
# Xcode build phase. Writes the Google Maps API key to the app bundle, where AppDelegate reads it.
set -eu

env_file="$SRCROOT/../.env"
api_key="${GOOGLE_MAPS_IOS_API_KEY:-}"

if [ -z "$api_key" ] && [ -f "$env_file" ]; then
  api_key=$(sed -n 's/^GOOGLE_MAPS_IOS_API_KEY *=//p' "$env_file" | tail -n 1 | tr -d "\"' \r")
fi

if [ -z "$api_key" ]; then
  echo "error: Set GOOGLE_MAPS_IOS_API_KEY in .env (copy .env.example) or in the environment. See docs/release.md." >&2
  exit 1
fi

mkdir -p "$(dirname "$SCRIPT_OUTPUT_FILE_0")"
printf '%s' "$api_key" > "$SCRIPT_OUTPUT_FILE_0"
