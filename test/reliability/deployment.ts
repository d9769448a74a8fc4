// The backup and restore commands of docs/deployment.md, run on a dev server's database.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Fetch } from '@/api';
import { startDevServer, type DevServer } from '@test/dev-server';
import { failConnection } from '@test/sync/stub-server';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const PRINT_ENVIRONMENT = `
import json, sys
from dev.server.databases import replace_database_name
from dev.server.settings import DevEnvironment
from tests.support.cli import build_environment
url = replace_database_name(DevEnvironment().database_url, sys.argv[1])
print(json.dumps({
    **build_environment(url, sys.argv[2]),
    "MAINTENANCE_URL": replace_database_name(url, "postgres"),
    "DATABASE_NAME": sys.argv[1],
}))`;

const SHELL_PRELUDE = `set -e
dirhami() { node scripts/run-python.mjs -c 'from dirhami.cli import app; app()' "$@"; }`;

const CREATE_EMPTY_STORAGE = `
createdb --maintenance-db "$MAINTENANCE_URL" "$DATABASE_NAME"
mkdir -p "$MEDIA_DIRECTORY"`;

const DESTROY_STORAGE = `
dropdb --force --maintenance-db "$MAINTENANCE_URL" "$DATABASE_NAME"
rm -r "$MEDIA_DIRECTORY"`;

const BACK_UP = `
pg_dump --format custom --file "$BACKUP_DIRECTORY/dirhami.dump" "$DATABASE_URL"
tar -C "$MEDIA_DIRECTORY" -cf "$BACKUP_DIRECTORY/media.tar" .`;

const RESTORE = `
pg_restore --no-owner --dbname "$DATABASE_URL" "$BACKUP_DIRECTORY/dirhami.dump"
tar -C "$MEDIA_DIRECTORY" -xf "$BACKUP_DIRECTORY/media.tar"
dirhami migrate
dirhami rotate-epoch`;

type Environment = Record<'DATABASE_URL' | 'BACKUP_DIRECTORY', string>;

function runProgram(program: string, programArguments: string[], environment = {}) {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } };
  return promisify(execFile)(program, programArguments, options);
}

export class Deployment {
  private server: DevServer | null = null;

  private constructor(private readonly environment: Environment) {}

  static async start(): Promise<Deployment> {
    const databaseName = `dirhami_temporary_${randomUUID().replaceAll('-', '')}`;
    // The dev server derives this directory from the database's name.
    const mediaDirectory = path.join(ROOT_DIRECTORY, 'dev/.data', databaseName);
    const pythonArguments = ['-c', PRINT_ENVIRONMENT, databaseName, mediaDirectory];
    const { stdout } = await runProgram('node', ['scripts/run-python.mjs', ...pythonArguments]);
    const deployment = new Deployment({
      ...JSON.parse(stdout),
      BACKUP_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'dirhami-backup-')),
    });
    await deployment.runScript(CREATE_EMPTY_STORAGE);
    await deployment.startServer();
    return deployment;
  }

  get apiUrl(): string {
    return this.server?.apiUrl ?? failConnection();
  }

  /** A phone's route to the current server, whose port changes with a restore. */
  readonly fetch: Fetch = async (request, init) => {
    const { pathname, search } = new URL(request.url);
    return fetch(new Request(this.apiUrl + pathname + search, request), init);
  };

  backUp(): Promise<void> {
    return this.runScript(BACK_UP);
  }

  /** Loses the database and the images, and serves the backup. */
  async restore(): Promise<void> {
    await this.stopServer();
    await this.runScript(DESTROY_STORAGE + CREATE_EMPTY_STORAGE + RESTORE);
    await this.startServer();
  }

  async stop(): Promise<void> {
    await this.stopServer();
    await this.runScript(DESTROY_STORAGE);
    await rm(this.environment.BACKUP_DIRECTORY, { recursive: true });
  }

  private async startServer(): Promise<void> {
    this.server = await startDevServer({ databaseUrl: this.environment.DATABASE_URL });
  }

  private async stopServer(): Promise<void> {
    const { server } = this;
    this.server = null;
    await server?.stop();
  }

  private async runScript(script: string): Promise<void> {
    await runProgram('sh', ['-c', SHELL_PRELUDE + script], this.environment);
  }
}
