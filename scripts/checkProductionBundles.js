// Exports the iOS and Android bundles, and fails when one of them contains a file from dev/.
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { formatFileSize } from '../src/domain/text.js';
import { PROJECT_DIRECTORY, spawnExpo } from './support/expoCli.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const NON_PRODUCTION_PATH_PATTERN = /^\/?(dev|tests|scripts)\//;

async function exportBundles() {
  const cliArguments = [
    'export',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    cliArguments.push('--no-bytecode');
  }
  const [exitCode] = await once(spawnExpo(cliArguments), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }
}

function checkBundle(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapPath = path.join(
    bundleDirectory,
    readdirSync(bundleDirectory).find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  if (!sources.includes('/App.js')) {
    throw new Error(`${mapPath} must list /App.js; its source paths have an unexpected form`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_PATH_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  console.log(`${platform}: ${formatFileSize(size)}, ${sources.length} modules, none from dev/`);
}

await exportBundles();
PLATFORMS.forEach(checkBundle);
