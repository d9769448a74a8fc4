// Checks that `npm run dev` starts the API and Expo, and that one Ctrl-C stops both.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 120_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

async function isResponding(url) {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

async function waitForState(urls, expectedIsResponding) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (const url of urls) {
    while ((await isResponding(url)) !== expectedIsResponding) {
      if (Date.now() > deadlineMs)
        throw new Error(`url=${url} did not reach isResponding=${expectedIsResponding}`);
      await sleep(500);
    }
  }
}

const [apiPort, metroPort] = [await findFreePort(), await findFreePort()];
const urls = [`http://127.0.0.1:${apiPort}/health`, `http://127.0.0.1:${metroPort}/status`];
const child = spawn('npm', ['run', 'dev'], {
  detached: true,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: '127.0.0.1', PORT: apiPort, RCT_METRO_PORT: metroPort },
});

try {
  await waitForState(urls, true);
} finally {
  // A terminal sends Ctrl-C to the whole process group.
  process.kill(-child.pid, 'SIGINT');
}
await waitForState(urls, false);
console.log('npm run dev started and stopped the API and Expo.');
