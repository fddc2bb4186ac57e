import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_700_000;
const TOOLING_SOURCE_PATTERN = /^\/(dev|scripts|e2e|__tests__)\//;

/** Checks the output of `expo export --source-maps` for one platform. */
function checkBundle(exportDirectory: string, platform: 'ios' | 'android'): void {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
  const sourcePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const sizeBytes = statSync(bundlePath).size;
  console.log(`${platform}: ${sourcePaths.length} modules, ${sizeBytes} bytes of bytecode`);

  assert.ok(sourcePaths.includes('/index.ts'), `${platform} source map lacks /index.ts`);
  const toolingPaths = sourcePaths.filter((sourcePath) => TOOLING_SOURCE_PATTERN.test(sourcePath));
  assert.deepEqual(toolingPaths, [], `${platform} bundle contains ${toolingPaths.join(', ')}`);
  if (platform === 'ios') {
    assert.ok(sizeBytes <= MAX_BYTECODE_BYTES, `ios bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

checkBundle(process.argv[2], 'android');
checkBundle(process.argv[2], 'ios');
