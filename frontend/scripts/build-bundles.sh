#!/usr/bin/env bash
# Compiles the release JavaScript to Hermes bytecode at build/<platform>.hbc, with the commands
# that Xcode and Gradle run. Needs no SDK and no .env.
set -euo pipefail
cd "$(dirname "$0")/.."
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

case "$(uname)" in
  Darwin) binary_directory=osx-bin ;;
  *) binary_directory=linux64-bin ;;
esac
compiler_directory=$(dirname "$(node --print "require.resolve('hermes-compiler/package.json')")")
hermesc="$compiler_directory/hermesc/$binary_directory/hermesc"

mkdir -p build
for platform in ios android; do
  bundle_path="build/$platform.js"
  bytecode_path="build/$platform.hbc"
  rm -f "$bytecode_path"

  npx expo export:embed --platform "$platform" --dev false --minify false \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map"

  # The source map lists each bundled module by its path from the workspace root.
  if node --print "JSON.parse(fs.readFileSync('$bundle_path.map')).sources.join('\n')" | grep '^/dev/'; then
    echo "$bundle_path contains the modules above, which are from dev/" >&2
    exit 1
  fi

  "$hermesc" -w -O -emit-binary -output-source-map -out "$bytecode_path" "$bundle_path"
  echo "$bytecode_path: $(wc -c <"$bytecode_path") bytes"
done
