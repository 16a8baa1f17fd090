#!/bin/bash
set -eu

if [[ "$CONFIGURATION" != Debug && "${KABIDHI_API_URL:-}" != https://* ]]; then
  echo "error: KABIDHI_API_URL must be an https:// URL in a release build, got \"${KABIDHI_API_URL:-}\""
  exit 1
fi

# The file is optional, and a missing project resource would fail the build.
firebase_config="$SRCROOT/GoogleService-Info.plist"
resources_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
if [[ -f "$firebase_config" ]]; then
  mkdir -p "$resources_directory"
  cp "$firebase_config" "$resources_directory/"
fi
