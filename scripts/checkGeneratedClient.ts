/** Fails if openapi.yaml or the generated client was stale. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.yaml', 'src/api/generated/index.ts'];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Stale and now regenerated: ${stalePaths.join(', ')}. Commit the result.`);
  process.exit(1);
}
