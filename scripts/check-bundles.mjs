// Exports the iOS and Android bundles and fails if a source file of dev/ or the tests is in them.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundle-check';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|test)\//;

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  },
);

for (const platform of ['ios', 'android']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  if (!sources.some((source) => /^\/?src\/register-app/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/register-app.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const { size } = statSync(path.join(directory, path.basename(mapName, '.map')));
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true });
