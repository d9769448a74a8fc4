import type { Fetch } from '@/api';
import { SessionManager } from '@/sync/engine/session-manager';
import type { Socket } from '@/sync/engine/sync-services';
import type { Command } from '@/sync/outbox/commands';
import { createFakeServices } from '@test/fakes';

import { StubServer } from './stub-server';

export const ACCOUNT = { id: 'user-1', email: 'owner@example.com' };

interface TestClientOptions {
  apiUrl?: string;
  fetch: Fetch;
  createSocket?(url: string): Socket;
}

const openClients = new Set<TestClient>();

export function createFakeSocket() {
  const socket: Socket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: null,
    onmessage: null,
    onclose: null,
  };
  return socket;
}

/** The app's real sync code on a phone whose storage outlives a restart. */
export class TestClient {
  readonly services;
  manager: SessionManager;
  /** Storage accepts this many more writes, and rejects the rest until `restart`. */
  remainingWriteCount = Infinity;
  /** Listens to the current engine, across restarts and sign-ins. */
  onEngineChange?: () => void;

  constructor({ apiUrl, fetch, createSocket = createFakeSocket }: TestClientOptions) {
    this.services = { ...createFakeServices(apiUrl), fetch, createSocket };
    this.limitStorageWrites();
    this.manager = this.createManager();
    openClients.add(this);
  }

  get engine() {
    const { engine, status } = this.manager.getState();
    if (!engine) throw new Error(`The client has no engine in status=${status}`);
    return engine;
  }

  get views() {
    return this.engine.views;
  }

  getSessionStatus() {
    return this.manager.getState().status;
  }

  getCommands() {
    return this.engine.data.outbox.getCommands();
  }

  setOnline(isOnline: boolean) {
    this.services.connectivity.setOnline(isOnline);
  }

  async signIn(token = 'token-1', account = ACCOUNT) {
    await this.manager.signIn(token, account);
    await this.engine.waitUntilIdle();
  }

  async restart() {
    await this.manager.close();
    this.remainingWriteCount = Infinity;
    this.manager = this.createManager();
    await this.manager.restore();
    await this.manager.getState().engine?.waitUntilIdle();
  }

  /** Enqueues `commands`, waits for the resulting attempt and returns the last command's id. */
  async send(...commands: Command[]) {
    const commandIds = await this.engine.enqueue(...commands);
    await this.engine.waitUntilIdle();
    return commandIds.at(-1) ?? '';
  }

  async reconnect() {
    this.setOnline(true);
    await this.engine.waitUntilIdle();
  }

  saveImage(bytes: Uint8Array = Uint8Array.of(1, 2, 3)) {
    return this.engine.media.saveImage(this.services.files.addTemporaryFile(bytes));
  }

  private createManager() {
    const manager = new SessionManager(this.services);
    manager.changes.subscribe(() =>
      manager.getState().engine?.changes.subscribe(this.reportChange),
    );
    return manager;
  }

  private readonly reportChange = () => this.onEngineChange?.();

  /** Counts each key separately, because a write of several keys is not atomic on iOS. */
  private limitStorageWrites() {
    const storage = this.services.keyValueStorage;
    const { multiSet, multiRemove } = storage;
    const countWrite = () => {
      if (this.remainingWriteCount <= 0) throw new Error('The storage write was interrupted');
      this.remainingWriteCount -= 1;
    };
    storage.multiSet = async (entries) => {
      for (const entry of entries) {
        countWrite();
        await multiSet([entry]);
      }
    };
    storage.multiRemove = async (keys) => {
      for (const key of keys) {
        countWrite();
        await multiRemove([key]);
      }
    };
  }
}

export async function createStubbedClient(server = new StubServer()) {
  const client = new TestClient({ fetch: server.fetch });
  await client.signIn();
  return { server, client };
}

/** Call in `afterEach`: a client's retry timers keep Jest running. */
export async function closeClients() {
  await Promise.all([...openClients].map((client) => client.manager.close()));
  openClients.clear();
}

export async function waitUntil(isSatisfied: () => boolean, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  while (!isSatisfied()) {
    if (Date.now() > deadline) throw new Error(`The condition is false after ${timeoutMs} ms`);
    await new Promise((resolve) => setTimeout(resolve, 5));
  }
}
