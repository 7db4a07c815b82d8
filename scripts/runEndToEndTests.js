import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { withPreviewServer } from './support/previewServer.js';

const jestPath = createRequire(import.meta.url).resolve('jest/bin/jest');

process.exitCode = await withPreviewServer(async (url) => {
  const jestArguments = [
    ...process.argv.slice(2),
    '--selectProjects=e2e',
    '--maxWorkers=50%',
    '--testTimeout=300000',
  ];
  const jest = spawn(process.execPath, [jestPath, ...jestArguments], {
    stdio: 'inherit',
    env: { ...process.env, PREVIEW_URL: url },
  });
  const [exitCode] = await once(jest, 'exit');
  return exitCode ?? 1;
});
