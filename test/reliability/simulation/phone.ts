import { createApiClient, type Fetch } from '@/api';
import { failConnection } from '@test/sync/stub-server';
import { TestClient } from '@test/sync/test-client';

import { NETWORK_FAULT_WEIGHTS, type FaultyNetwork } from './network';
import { OperationGenerator } from './operations';
import { Random } from './random';
import type { WriteLog } from './write-log';

export const DEVICE_FAULT_WEIGHTS = {
  none: 20,
  offline: 10,
  fullDisk: 6,
  restartBetweenWrites: 12,
  revokedToken: 4,
};

/** About the number of storage writes in a round, so a fault can follow any of them. */
const MAX_WRITE_COUNT_BEFORE_FAULT = 60;

export interface PhoneOptions {
  name: string;
  seed: string;
  apiUrl: string;
  log: WriteLog;
  network: FaultyNetwork;
  signIn(client: TestClient): Promise<void>;
  countEvent(name: string): void;
}

/** The app's real engine, with an owner who uses it and the faults of a phone. */
export class SimulatedPhone {
  readonly client: TestClient;
  private readonly random: Random;
  private readonly faultRandom: Random;
  private readonly networkRandom: Random;
  private readonly generator: OperationGenerator;
  private fault: keyof typeof DEVICE_FAULT_WEIGHTS = 'none';
  private hasNetworkFaults = false;

  constructor(private readonly options: PhoneOptions) {
    const { name, seed, apiUrl } = options;
    this.random = new Random(`${seed}/${name}/outbox`);
    this.faultRandom = new Random(`${seed}/${name}/device`);
    this.networkRandom = new Random(`${seed}/${name}/network`);
    this.client = new TestClient({ apiUrl, fetch: this.fetch });
    this.generator = new OperationGenerator(this.client, new Random(`${seed}/${name}/owner`));
    this.client.onEngineChange = () => this.noteBlockedCommands();
  }

  /** Tries `operationCount` operations under one fault. Returns how many `enqueue` accepted. */
  async runRound(operationCount: number): Promise<number> {
    this.hasNetworkFaults = true;
    if (this.client.getSessionStatus() !== 'signedIn') await this.options.signIn(this.client);
    await this.beginFault();
    let acceptedCount = 0;
    for (let index = 0; index < operationCount && !this.isKilled(); index += 1) {
      try {
        await this.resolveRandomCommands();
        await this.performOperation();
        acceptedCount += 1;
      } catch (error) {
        if (this.client.remainingWriteCount > 0) throw error;
      }
      if (this.random.drawBoolean(15)) await this.client.engine.waitUntilIdle();
    }
    await this.client.engine.waitUntilIdle();
    await this.endFault();
    return acceptedCount;
  }

  /** Ends the faults, and syncs until nothing is pending. */
  async drainOutbox(): Promise<void> {
    this.hasNetworkFaults = false;
    await this.options.signIn(this.client);
    await this.client.reconnect();
  }

  private readonly fetch: Fetch = async (request, { signal }) => {
    signal.throwIfAborted();
    if (this.isKilled()) failConnection();
    const fault = this.hasNetworkFaults
      ? this.networkRandom.drawWeightedKey(NETWORK_FAULT_WEIGHTS)
      : 'none';
    if (request.method !== 'GET' && fault !== 'none') this.options.countEvent(fault);
    return this.options.network.sendRequest(request, fault);
  };

  /** A killed process neither stores nor sends anything. */
  private isKilled(): boolean {
    return this.fault === 'restartBetweenWrites' && this.client.remainingWriteCount <= 0;
  }

  private async beginFault(): Promise<void> {
    this.fault = this.faultRandom.drawWeightedKey(DEVICE_FAULT_WEIGHTS);
    if (this.fault === 'fullDisk' || this.fault === 'restartBetweenWrites') {
      this.client.remainingWriteCount = this.faultRandom.drawInteger(MAX_WRITE_COUNT_BEFORE_FAULT);
    }
    if (this.fault === 'revokedToken') {
      const token = this.client.manager.getState().session?.token ?? null;
      await createApiClient({ apiUrl: this.options.apiUrl, token, fetch }).POST('/auth/sign-out');
    }
    this.client.setOnline(this.fault !== 'offline');
  }

  private async endFault(): Promise<void> {
    const { fault, client } = this;
    const isUnreached = client.remainingWriteCount > 0 && client.remainingWriteCount < Infinity;
    if (fault !== 'none' && !isUnreached) this.options.countEvent(fault);
    if (fault === 'restartBetweenWrites') await client.restart();
    client.remainingWriteCount = Infinity;
    this.fault = 'none';
  }

  private async performOperation(): Promise<void> {
    const commands = await this.generator.drawCommands();
    const commandIds = await this.client.engine.enqueue(...commands);
    commands.forEach((command, index) => {
      if (command.operation === 'media.upload') return;
      this.options.log.addWrite(this.options.name, commandIds[index]!, command);
    });
    // `enqueue` notifies before it returns the ids, and a command can be held from the start.
    this.noteBlockedCommands();
  }

  /** The owner retries or discards a rejected command, and sometimes cancels a pending one. */
  private async resolveRandomCommands(): Promise<void> {
    const { engine } = this.client;
    const commands = this.client
      .getCommands()
      .filter(({ command }) => command.operation !== 'media.upload');
    const rejected = this.random.drawItem(commands.filter(({ state }) => state === 'rejected'));
    if (rejected && this.random.drawBoolean(10)) await engine.retry(rejected.commandId);
    else if (rejected && this.random.drawBoolean(40))
      await this.withdrawCommand(rejected.commandId);
    const pending = this.random.drawItem(commands.filter(({ state }) => state === 'pending'));
    if (pending && this.random.drawBoolean(3)) await this.withdrawCommand(pending.commandId);
  }

  private async withdrawCommand(commandId: string): Promise<void> {
    if (!(await this.client.engine.discard(commandId))) return;
    this.options.log.writes.get(commandId)!.isWithdrawn = true;
  }

  private noteBlockedCommands(): void {
    for (const { commandId, state } of this.client.getCommands()) {
      const write = this.options.log.writes.get(commandId);
      if (write && state !== 'pending') write.wasShownAsBlocked = true;
    }
  }
}
