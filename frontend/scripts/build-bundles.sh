#!/usr/bin/env bash
# Compiles the release JavaScript to Hermes bytecode at build/<platform>.hbc, with the commands
# that Xcode and Gradle run. Needs no SDK and no .env.
set -euo pipefail
cd "$(dirname "$0")/.."
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

max_byte_count=6000000

case "$(uname)" in
  Darwin) binary_directory=osx-bin ;;
  *) binary_directory=linux64-bin ;;
esac
compiler_directory=$(dirname "$(node --print "require.resolve('hermes-compiler/package.json')")")
hermesc="$compiler_directory/hermesc/$binary_directory/hermesc"

exit_with_error() {
  echo "$1" >&2
  exit 1
}

rm -rf build
mkdir build
for platform in ios android; do
  bundle_path="build/$platform.js"
  bytecode_path="build/$platform.hbc"

  npx expo export:embed --platform "$platform" --dev false --minify false \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map"

  # The source map lists modules by path from the workspace root. Virtual ones start with NUL.
  module_paths=$(node --print "JSON.parse(fs.readFileSync('$bundle_path.map')).sources.join('\n')" | tr -d '\0')
  if ! grep --quiet '^/frontend/index.ts$' <<<"$module_paths"; then
    exit_with_error "$bundle_path.map does not list /frontend/index.ts, so its paths cannot be checked"
  fi
  if grep '^/dev/' <<<"$module_paths"; then
    exit_with_error "$bundle_path contains the modules above, which are from dev/"
  fi

  "$hermesc" -w -O -emit-binary -output-source-map -out "$bytecode_path" "$bundle_path"
  byte_count=$(($(wc -c <"$bytecode_path")))
  echo "$bytecode_path: $byte_count bytes"
  if ((byte_count > max_byte_count)); then
    exit_with_error "$bytecode_path ($byte_count bytes) must be <= $max_byte_count bytes"
  fi
done
