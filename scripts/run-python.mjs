// Runs the interpreter of server/.venv with the given arguments and server/ on the import path.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const serverDirectory = path.resolve(import.meta.dirname, '../server');
const interpreterPath = path.join(serverDirectory, '.venv/bin/python');

if (!existsSync(interpreterPath)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && ' +
      'server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt',
  );
  process.exit(1);
}

const child = spawn(interpreterPath, process.argv.slice(2), {
  stdio: 'inherit',
  env: { ...process.env, PYTHONPATH: serverDirectory },
});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => child.kill(signal));
}
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
