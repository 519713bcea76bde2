const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/** One real server serves the whole run. Each test signs in with a number of its own. */
module.exports = async function startServer() {
  const entry = require.resolve('@bahi/server/test/serve');
  const server = spawn(process.execPath, ['--import', 'tsx', entry], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [url] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    once(server, 'exit'),
  ]);
  if (server.exitCode !== null) throw new Error('The test server did not start');

  process.env.TEST_SERVER_URL = url;
  globalThis.testServer = server;
};
