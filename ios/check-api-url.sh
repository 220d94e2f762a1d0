#!/bin/sh
# Xcode build phase, run from the repository root: fails a release build whose
# env file has no HTTPS API_URL. react-native-config accepts a missing file.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

env_file="${ENVFILE:-.env}"
if ! grep -Eqs "^(export +)?API_URL *= *[\"']?https://[^ /\"']" "$env_file"; then
  echo "error: API_URL in $env_file must be an https:// URL in a release build." >&2
  exit 1
fi
