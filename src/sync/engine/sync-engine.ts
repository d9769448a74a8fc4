import { replaceEqualDeep } from '@tanstack/react-query';

import { type ApiClientOptions, createApiClient, NetworkError } from '@/api';
import type { ChangePage } from '@/api/schema';

import type { Command } from '../outbox/commands';
import { describeEntries } from '../outbox/dependencies';
import { createEntry } from '../outbox/outbox';
import { Overlay } from '../records/overlay';
import { RecordViews } from '../records/record-views';
import { ChangeSocket } from './change-socket';
import { Emitter } from './emitter';
import { MediaStore } from './media-store';
import { OutcomeTracker, type Outcome } from './outcome-tracker';
import { runSyncCycle, type CycleContext } from './sync-cycle';
import { SyncLoop } from './sync-loop';
import type { SyncServices } from './sync-services';
import type { UserData } from './user-data';

const MEDIA_TIMEOUT_MS = 120_000;

export interface SyncStatus {
  /** The phone has a connection, and the server answered the last attempt. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Commands that are waiting or held. */
  pendingCount: number;
  rejectedCount: number;
  /** False again while the records download after a server restore. */
  hasCompletedFirstSync: boolean;
  /** From 0 to 1. */
  firstSyncProgress: number;
  lastError: Error | null;
}

export interface EngineSession {
  userId: string;
  /** Null while the session is expired: the engine then stores commands and sends nothing. */
  token: string | null;
  onUnauthorized: ApiClientOptions['onUnauthorized'];
}

/** One user's records and outbox, kept in step with the server. */
export class SyncEngine {
  /** Fires when a record, a command or the status may have changed. */
  readonly changes = new Emitter();
  /** Fires when the results of server queries may be out of date. */
  readonly serverChanges = new Emitter();
  readonly views: RecordViews;
  readonly media: MediaStore;

  private readonly abortController = new AbortController();
  private readonly loop: SyncLoop;
  private readonly socket: ChangeSocket;
  private readonly outcomes: OutcomeTracker;
  private unsubscribeFromConnectivity?: () => void;
  private isConnected = true;
  private isForeground = true;
  private downloadProgress = 0;
  private announcedCheckpoint: unknown;
  private status?: SyncStatus;

  constructor(
    private readonly services: SyncServices,
    private readonly session: EngineSession,
    readonly data: UserData,
  ) {
    const { apiUrl, fetch, cryptography } = services;
    const options = { apiUrl, fetch, ...session, signal: this.abortController.signal };
    const mediaApi = createApiClient({ ...options, timeoutMs: MEDIA_TIMEOUT_MS });
    this.media = new MediaStore(services, mediaApi, session.userId);
    this.views = new RecordViews(data.store, data.outbox);
    this.announcedCheckpoint = data.store.getCheckpoint();
    const context: CycleContext = {
      ...data,
      api: createApiClient(options),
      media: this.media,
      cryptography,
      onPageApplied: (page) => this.updateProgress(page),
      onPullComplete: () => this.announceServerChanges(),
      onAttemptBegun: () => this.changes.notifyListeners(),
      onCommandSettled: (commandId, result) => {
        this.outcomes.recordResult(commandId, result);
        this.changes.notifyListeners();
      },
    };
    this.loop = new SyncLoop(
      () => runSyncCycle(context),
      () => this.changes.notifyListeners(),
    );
    const isSending = () => this.isConnected && this.loop.isRunning();
    this.outcomes = new OutcomeTracker(data.outbox, this.changes, isSending);
    this.socket = new ChangeSocket(services, (changeSeq) => {
      const isCurrent = changeSeq === data.store.getCheckpoint().cursor && !this.loop.lastError;
      if (!isCurrent) void this.sync();
    });
  }

  start(): void {
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe((isConnected) => {
      this.isConnected = isConnected;
      this.updateActivity();
    });
  }

  /** Ends all network activity for good. Records and the outbox remain usable. */
  async stop(): Promise<void> {
    this.unsubscribeFromConnectivity?.();
    this.abortController.abort();
    this.updateActivity();
    await this.waitUntilIdle();
  }

  /** Once this resolves, the engine writes nothing more. */
  async close(): Promise<void> {
    await this.stop();
    await this.media.close();
    await this.data.storage.close();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.updateActivity();
  }

  /** Resolves when the attempt ends. A failure is reported in the status. */
  sync(): Promise<void> {
    return this.loop.requestCycle();
  }

  waitUntilIdle(): Promise<void> {
    return this.loop.waitUntilIdle();
  }

  /** Stores all of `commands` or none, and resolves with their command ids. */
  async enqueue(...commands: Command[]): Promise<string[]> {
    const { cryptography } = this.services;
    const entries = commands.map((command) => createEntry(cryptography.createUuid(), command));
    // A draft whose totals cannot be calculated throws here, before it can break every list.
    void new Overlay(this.data.store, describeEntries(entries));
    await this.data.outbox.append(entries);
    this.handleOutboxChange();
    return entries.map((entry) => entry.commandId);
  }

  /** Resolves with false when the server may already have the command. */
  async discard(commandId: string): Promise<boolean> {
    const isDiscarded = await this.data.outbox.discard(commandId);
    this.handleOutboxChange();
    return isDiscarded;
  }

  async retry(commandId: string): Promise<void> {
    await this.data.outbox.retry(commandId);
    this.handleOutboxChange();
  }

  waitForOutcome(commandId: string, timeoutMs?: number): Promise<Outcome> {
    return this.outcomes.waitForOutcome(commandId, timeoutMs);
  }

  async dismissLostDocuments(): Promise<void> {
    await this.data.recovery.dismissLostDocuments();
    this.changes.notifyListeners();
  }

  /** Returns the same object until a field changes. */
  getStatus(): SyncStatus {
    const commands = this.data.outbox.getCommands();
    const rejectedCount = commands.filter(({ state }) => state === 'rejected').length;
    const { hasCompletedFirstSync } = this.data.store.getCheckpoint();
    const { lastError } = this.loop;
    this.status = replaceEqualDeep(this.status, {
      isOnline: this.isConnected && !(lastError instanceof NetworkError),
      isSyncing: this.loop.isRunning(),
      pendingCount: commands.length - rejectedCount,
      rejectedCount,
      hasCompletedFirstSync,
      firstSyncProgress: hasCompletedFirstSync ? 1 : this.downloadProgress,
      lastError,
    });
    return this.status;
  }

  private handleOutboxChange(): void {
    void this.sync();
    this.changes.notifyListeners();
  }

  /** The loop also runs in the background, so a queued write can finish while the user shares. */
  private updateActivity(): void {
    const { token } = this.session;
    const canSync = token !== null && this.isConnected && !this.abortController.signal.aborted;
    this.loop.setEnabled(canSync);
    if (canSync && this.isForeground) this.socket.connect(token);
    else this.socket.close();
    this.changes.notifyListeners();
  }

  private updateProgress(page: ChangePage): void {
    this.downloadProgress = page.hasMore ? page.cursor / page.latestChangeSeq : 0;
    this.changes.notifyListeners();
  }

  private announceServerChanges(): void {
    const checkpoint = this.data.store.getCheckpoint();
    const hasRecovered = this.loop.lastError instanceof NetworkError;
    this.changes.notifyListeners();
    if (checkpoint === this.announcedCheckpoint && !hasRecovered) return;
    this.announcedCheckpoint = checkpoint;
    this.serverChanges.notifyListeners();
  }
}
