import { calculateRetryDelayMs } from './backoff';

/** Runs one cycle at a time. A request during a cycle adds one more; a failure schedules a retry. */
export class SyncLoop {
  lastError: Error | null = null;
  private currentRun: Promise<void> | null = null;
  private isEnabled = false;
  private isCycleRequested = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly runCycle: () => Promise<void>,
    private readonly onStateChange: () => void,
  ) {}

  isRunning(): boolean {
    return this.currentRun !== null;
  }

  /** A cycle in progress continues when the loop is disabled. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    clearTimeout(this.retryTimer);
    if (isEnabled) void this.requestCycle();
  }

  /** Resolves when the loop is idle again. It never rejects: a failure is in `lastError`. */
  requestCycle(): Promise<void> {
    if (this.isEnabled) {
      clearTimeout(this.retryTimer);
      this.isCycleRequested = true;
      if (!this.currentRun) {
        this.currentRun = this.runRequestedCycles();
        this.onStateChange();
      }
    }
    return this.waitUntilIdle();
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  private async runRequestedCycles(): Promise<void> {
    while (this.isEnabled && this.isCycleRequested) {
      this.isCycleRequested = false;
      try {
        await this.runCycle();
        this.lastError = null;
        this.failureCount = 0;
      } catch (error) {
        this.lastError = error as Error;
        this.failureCount += 1;
      }
    }
    if (this.isEnabled && this.lastError) {
      const delayMs = calculateRetryDelayMs(this.failureCount);
      this.retryTimer = setTimeout(() => void this.requestCycle(), delayMs);
    }
    this.currentRun = null;
    this.onStateChange();
  }
}
