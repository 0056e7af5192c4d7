// Exports the Android and iOS bundles, and fails if either contains development or test code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$/;

execSync('npx expo export --platform android --platform ios --source-maps --output-dir dist', { stdio: 'inherit' });

for (const platform of ['android', 'ios']) {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(`${bundleDirectory}/${fileName}`, 'utf8')) as { sources: string[] }).sources,
    );

  assert(
    sources.includes('/src/adapters/createDeviceAdapters.ts'),
    `Device adapters are missing: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  assert(
    existsSync(`node_modules/@shopify/react-native-skia/libs/${platform}`),
    `Skia binaries are missing: platform=${platform}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
