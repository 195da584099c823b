// Exports the iOS and Android bundles, and fails if either contains development or test code.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|benchmarks)\/|\/__tests__\//;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const platformFlags = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(
  `expo export ${platformFlags} ${bytecodeFlag} --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} source map lacks /index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
}
