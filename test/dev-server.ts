import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const READY_PATTERN = /Dirhami API listening on (\S+)/;

export interface DevServer {
  apiUrl: string;
  /** Stops the server, which then drops its temporary database. */
  stop(): Promise<void>;
}

/** Starts the real server on a free loopback port, and a temporary database unless one is given. */
export async function startDevServer({
  isSeeded = false,
  databaseUrl = '',
} = {}): Promise<DevServer> {
  const options = [
    ...(databaseUrl ? [] : ['--temporary-database']),
    ...(isSeeded ? [] : ['--no-seed']),
  ];
  const child = spawn('node', ['scripts/run-python.mjs', '-m', 'dev.server', ...options], {
    cwd: path.resolve(__dirname, '..'),
    env: {
      ...process.env,
      ...(databaseUrl && { DATABASE_URL: databaseUrl }),
      HOST: '127.0.0.1',
      PORT: '0',
      PYTHONUNBUFFERED: '1',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const apiUrl = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = READY_PATTERN.exec(line)?.[1];
      if (url) resolve(url);
    });
    void exited.then(([exitCode]) => reject(new Error(`dev.server exited with code=${exitCode}`)));
  });

  return {
    apiUrl,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
