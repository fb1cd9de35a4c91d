import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 600_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

async function waitUntilBundled(url, serverProcess) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && serverProcess.exitCode === null) {
    const html = await fetch(url).then(
      response => response.text(),
      () => '',
    );
    const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
    if (bundlePath) {
      const response = await fetch(new URL(bundlePath, url));
      const body = await response.text();
      if (!response.ok) {
        throw new Error(`The preview bundle failed: ${body}`);
      }
      return;
    }
    await sleep(500);
  }
  throw new Error(`The preview did not start at ${url}.`);
}

/**
 * Starts a production build of the preview and sets `PREVIEW_URL`, unless that
 * variable already names a running one. Returns a function that stops it.
 */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) {
    return () => {};
  }
  const port = await findFreePort();
  const serverProcess = spawn(
    'npx',
    ['expo', 'start', 'dev', '--offline', '--no-dev', '--port', String(port)],
    {
      detached: true,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, CI: 'true', NODE_ENV: 'production' },
    },
  );
  function stopServer() {
    process.kill(-serverProcess.pid);
  }
  process.env.PREVIEW_URL = `http://localhost:${port}`;
  await waitUntilBundled(process.env.PREVIEW_URL, serverProcess).catch(
    error => {
      stopServer();
      throw error;
    },
  );
  return stopServer;
}
