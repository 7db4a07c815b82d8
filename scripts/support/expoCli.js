import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Starts the Expo CLI with no telemetry and no need for a network. */
export function spawnExpo(cliArguments, spawnOptions = {}) {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON', cliPath, ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      ...spawnOptions,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        BROWSER: 'none',
        ...spawnOptions.env,
      },
    },
  );
}
