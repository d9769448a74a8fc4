import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { startDevServer } from '@test/dev-server';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

type Stop = () => Promise<void>;

/** Exports the dev entry's browser preview and serves it on a free port. */
async function startPreview(): Promise<Stop> {
  // Expo accepts only an output directory inside its project.
  const outputDirectory = await mkdtemp(path.join(DEV_DIRECTORY, 'dist-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: DEV_DIRECTORY },
  );

  const server = createServer(sirv(outputDirectory, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}

/** Set E2E_APP_URL to a running `npm run dev` preview to skip the export. */
export default async function setUpServers(): Promise<Stop> {
  const stopPreview = process.env.E2E_APP_URL ? undefined : await startPreview();
  const devServer = await startDevServer({ isSeeded: true });
  process.env.E2E_API_URL = devServer.apiUrl;

  return async () => {
    await stopPreview?.();
    await devServer.stop();
  };
}
