// Exports the iOS and Android production bundles, and checks their sources, styles and size.
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundle-check';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
const APP_SOURCE = '/src/register-app.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|test)\//;
/** A rule as NativeWind compiles it. A misconfigured build succeeds without any rules. */
const COMPILED_STYLE_PATTERN = /"bg-background":\s*\{/;

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const options = [...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('npx', ['expo', 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });
}

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getByteCount(relativePath) {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function readBundle(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources, sourcesContent } = readJson(`${bundle}.map`);
  const assetBytes = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  return { sources, sourcesContent, assetBytes, bytecodeBytes: getByteCount(bundle) };
}

function findProblems({ sources, sourcesContent, bytecodeBytes }) {
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // FORBIDDEN_SOURCE_PATTERN would match nothing if the source map's path format changed.
  if (!sources.includes(APP_SOURCE)) problems.push(`does not list ${APP_SOURCE}`);
  if (!sourcesContent.some((content) => COMPILED_STYLE_PATTERN.test(content))) {
    problems.push('has no compiled NativeWind styles');
  }
  if (bytecodeBytes >= MAX_BYTECODE_BYTES) {
    problems.push(`has bytecodeBytes=${bytecodeBytes}, not under ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

exportBundles();

for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  console.log(
    `${platform}: ${bundle.sources.length} modules, ` +
      `${formatMegabytes(bundle.bytecodeBytes)} of bytecode, ` +
      `${formatMegabytes(bundle.assetBytes)} of assets`,
  );
  for (const problem of findProblems(bundle)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true });
