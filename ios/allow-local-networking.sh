#!/bin/sh
# An Xcode build phase. Only a debug build may use cleartext, to reach Metro and
# the development server on the local network.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'A debug build connects to the development server.' "$plist"
fi
