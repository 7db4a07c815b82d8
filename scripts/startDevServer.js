import { spawnExpo } from './support/expoCli.js';
import { findFreePort, waitUntilServing } from './support/previewServer.js';

const port = await findFreePort(Number(process.env.PORT ?? 8081));
const previewUrl = `http://localhost:${port}`;

const server = spawnExpo([
  'start',
  'dev',
  '--dev-client',
  '--port',
  String(port),
  ...process.argv.slice(2),
]);
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());

await waitUntilServing(previewUrl);
console.log(`\nTallykeep browser preview: ${previewUrl}\n`);
