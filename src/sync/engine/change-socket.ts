import { calculateRetryDelayMs } from './backoff';
import type { Socket, SyncServices } from './sync-services';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** Reports the server's change sequence, and reconnects until it is closed. */
export class ChangeSocket {
  private socket: Socket | null = null;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  /** `onChange` receives null when the server refused the token. */
  constructor(
    private readonly services: Pick<SyncServices, 'apiUrl' | 'createSocket'>,
    private readonly onChange: (changeSeq: number | null) => void,
  ) {}

  connect(token: string): void {
    this.close();
    const url = `${this.services.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
    const socket = this.services.createSocket(url);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => {
      this.failureCount = 0;
      const { changeSeq } = JSON.parse(String(event.data)) as { changeSeq: number };
      this.onChange(changeSeq);
    };
    socket.onclose = (event) => {
      this.failureCount += 1;
      const delayMs = calculateRetryDelayMs(this.failureCount);
      this.reconnectTimer = setTimeout(() => this.connect(token), delayMs);
      if (event.code === UNAUTHENTICATED_CLOSE_CODE) this.onChange(null);
    };
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
