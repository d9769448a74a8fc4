import { createApiClient, type ApiClient, type ApiErrorCode } from '@/api';
import type { Account } from '@/api/schema';

import { UnreadableValueError } from '../storage/encrypted-storage';
import { SerialQueue } from '../storage/serial-queue';
import { createUserStorage, openUserStorage, removeUserStorage } from '../storage/user-storage';
import { Emitter } from './emitter';
import { SyncEngine } from './sync-engine';
import type { SyncServices } from './sync-services';
import { loadUserData, type UserData } from './user-data';

const SESSION_KEY = 'dirhami.session';
const SIGN_OUT_TIMEOUT_MS = 5_000;

export type SessionStatus = 'loading' | 'signedOut' | 'expired' | 'signedIn';

interface StoredSession {
  userId: string;
  email: string;
  /** Null once the server has refused it. */
  token: string | null;
}

export interface SessionState {
  status: SessionStatus;
  session: StoredSession | null;
  engine: SyncEngine | null;
  api: ApiClient;
}

/** Owns the session and the engine of its user. Transitions run one at a time. */
export class SessionManager {
  readonly changes = new Emitter();
  private readonly queue = new SerialQueue();
  private state: SessionState;

  constructor(private readonly services: SyncServices) {
    this.state = this.createState('loading');
  }

  getState(): SessionState {
    return this.state;
  }

  /** A read failure leads to sign-in and removes nothing, since it may be temporary. */
  restore(): Promise<void> {
    return this.queue.runTask(async () => {
      try {
        await this.openStoredSession();
      } catch {
        this.setState(this.createState('signedOut'));
      }
    });
  }

  /** Resumes the data that the phone holds for `account`. Another user's data stays encrypted. */
  signIn(token: string, account: Pick<Account, 'id' | 'email'>): Promise<void> {
    return this.queue.runTask(async () => {
      const session = { userId: account.id, email: account.email, token };
      await this.state.engine?.close();
      const data = await this.loadOrCreateUserData(account.id);
      await this.services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      this.startSession(session, data);
    });
  }

  /** Removes the user's records, outbox and files, also when the server is unreachable. */
  signOut(): Promise<void> {
    return this.queue.runTask(async () => {
      const { session, engine } = this.state;
      if (!session) return;
      this.setState(this.createState('signedOut'));
      const revocation = this.revokeToken(session.token);
      await engine?.close();
      await this.removeSession(session);
      await revocation;
    });
  }

  /** Stops the engine and keeps the stored session. */
  close(): Promise<void> {
    return this.queue.runTask(async () => this.state.engine?.close());
  }

  private async openStoredSession(): Promise<void> {
    const json = await this.services.secureStorage.getItem(SESSION_KEY);
    const session = json ? (JSON.parse(json) as StoredSession) : null;
    const storage = session && (await openUserStorage(this.services, session.userId));
    if (session && storage) return this.startSession(session, await loadUserData(storage));
    if (session) await this.removeSession(session);
    this.setState(this.createState('signedOut'));
  }

  private async loadOrCreateUserData(userId: string): Promise<UserData> {
    try {
      const storage = await openUserStorage(this.services, userId);
      if (storage) return await loadUserData(storage);
    } catch (error) {
      if (!(error instanceof UnreadableValueError)) throw error;
    }
    return loadUserData(await createUserStorage(this.services, userId));
  }

  private startSession(session: StoredSession, data: UserData): void {
    const onUnauthorized = (code: ApiErrorCode) => this.expireToken(session.token, code);
    const engine = new SyncEngine(this.services, { ...session, onUnauthorized }, data);
    engine.start();
    this.setState(this.createState(session.token ? 'signedIn' : 'expired', session, engine));
  }

  /** A deleted account is also cleared, unless that would lose commands that a restore could send. */
  private expireToken(token: string | null, code: ApiErrorCode): void {
    this.queue
      .runTask(async () => {
        const { session, engine } = this.state;
        if (!token || session?.token !== token) return;
        await engine?.stop();
        if (code === 'ACCOUNT_DELETED' && engine?.data.outbox.getCommands().length === 0) {
          this.setState(this.createState('signedOut'));
          await engine.close();
          return this.removeSession(session);
        }
        const expiredSession = { ...session, token: null };
        this.setState(this.createState('expired', expiredSession, engine));
        await this.services.secureStorage.setItem(SESSION_KEY, JSON.stringify(expiredSession));
      })
      // If the write fails, the next launch sends the stored token and expires it again.
      .catch(() => undefined);
  }

  /** The session goes last, so that the next launch finishes an interrupted removal. */
  private async removeSession({ userId }: StoredSession): Promise<void> {
    await removeUserStorage(this.services, userId);
    await this.services.secureStorage.removeItem(SESSION_KEY);
  }

  private async revokeToken(token: string | null): Promise<void> {
    if (!token) return;
    const { apiUrl, fetch } = this.services;
    const api = createApiClient({ apiUrl, fetch, token, timeoutMs: SIGN_OUT_TIMEOUT_MS });
    await api.POST('/auth/sign-out').catch(() => undefined);
  }

  private createState(
    status: SessionStatus,
    session: StoredSession | null = null,
    engine: SyncEngine | null = null,
  ): SessionState {
    const { apiUrl, fetch } = this.services;
    const token = session?.token ?? null;
    const onUnauthorized = (code: ApiErrorCode) => this.expireToken(token, code);
    const api = createApiClient({ apiUrl, fetch, token, onUnauthorized });
    return { status, session, engine, api };
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.notifyListeners();
  }
}
