/** Compiles the iOS and Android bundles, and fails if either holds development or test code. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/(dev|e2e|src\/testing)\/|\/react-native-web\//;

function readSourcePaths(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

execSync(`expo export -p ios -p android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(platform);
  if (!sourcePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
