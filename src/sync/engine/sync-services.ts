import type { Fetch } from '@/api';
import type { Services } from '@/services/types';

import type { StorageServices } from '../storage/user-storage';

/** The subset of WebSocket that the engine uses. */
export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

/** Everything outside the engine. */
export interface SyncServices extends StorageServices, Pick<Services, 'apiUrl' | 'connectivity'> {
  fetch: Fetch;
  createSocket(url: string): Socket;
}
