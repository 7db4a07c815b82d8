import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnExpo } from './expoCli.js';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

/** Returns `preferredPort` when it is free, and any free port otherwise. */
export async function findFreePort(preferredPort = 0) {
  const server = net.createServer().listen(preferredPort);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return findFreePort();
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function waitUntilServing(url) {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return response.text();
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
}

async function buildBundle(url) {
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await waitUntilServing(url));
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Bundling the preview failed with status ${response.status}: ${body.slice(0, 2000)}`,
    );
  }
}

/** Calls `task(url)` with a bundled preview: the one at PREVIEW_URL, or one started for the task. */
export async function withPreviewServer(task, { extraArguments = [] } = {}) {
  if (process.env.PREVIEW_URL) {
    await buildBundle(process.env.PREVIEW_URL);
    return task(process.env.PREVIEW_URL);
  }
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const server = spawnExpo(['start', 'dev', '--port', String(port), ...extraArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { CI: '1' },
  });
  try {
    await buildBundle(url);
    return await task(url);
  } finally {
    server.kill();
  }
}
