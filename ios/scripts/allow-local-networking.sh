#!/bin/bash
# Metro and the development server use cleartext HTTP, which Info.plist forbids.
set -eu

if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
