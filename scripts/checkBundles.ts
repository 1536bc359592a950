// Exports the production iOS and Android bundles, and fails if one is too large or holds development code.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'frontend/dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^[./]*(dev|backend|bench|e2e|scripts)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

// Hermes ships no compiler for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  cwd: 'frontend',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});

for (const [platform, { bundle }] of Object.entries((readJson('metadata.json') as ExportMetadata).fileMetadata)) {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
}
