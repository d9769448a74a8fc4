import type { ErrorBody } from '@/api/schema';
import { SerialQueue } from '@/sync/storage/serial-queue';
import { failConnection } from '@test/sync/stub-server';

import type { WriteLog } from './write-log';

export const NETWORK_FAULT_WEIGHTS = {
  none: 270,
  droppedRequest: 5,
  lostResponse: 5,
  truncatedResponse: 4,
  timeoutWithLateDelivery: 4,
  status503BeforeCommit: 4,
  status502AfterCommit: 4,
  status429: 4,
};

export type NetworkFault = keyof typeof NETWORK_FAULT_WEIGHTS;

/** The path from the phones to the real server. It sees every answer, including the lost ones. */
export class FaultyNetwork {
  /** Writes pass one at a time, so the log has the order in which the server committed them. */
  private readonly writeQueue = new SerialQueue();
  private readonly lateRequests: Request[] = [];

  constructor(private readonly log: WriteLog) {}

  async sendRequest(request: Request, fault: NetworkFault): Promise<Response> {
    switch (fault) {
      case 'none':
        return this.deliverRequest(request);
      case 'droppedRequest':
        return failConnection();
      case 'lostResponse':
        await this.deliverRequest(request);
        return failConnection();
      case 'truncatedResponse': {
        const response = await this.deliverRequest(request);
        const failingBody = new ReadableStream({ pull: failConnection });
        return new Response(failingBody, { status: response.status });
      }
      case 'timeoutWithLateDelivery':
        if (request.method !== 'GET') this.lateRequests.push(request);
        throw new DOMException('The request timed out', 'TimeoutError');
      case 'status503BeforeCommit':
        return Response.json({ code: 'UNAVAILABLE', message: '' }, { status: 503 });
      case 'status502AfterCommit':
        await this.deliverRequest(request);
        return new Response('<h1>Bad Gateway</h1>', { status: 502 });
      case 'status429':
        return Response.json({ code: 'RATE_LIMITED', message: '' }, { status: 429 });
    }
  }

  /** Delivers the requests that timed out, which their phones may have resent since. */
  async deliverLateRequests(): Promise<void> {
    for (const request of this.lateRequests.splice(0)) await this.deliverRequest(request);
  }

  /** A delivered request completes even if its phone aborts it or restarts. */
  private deliverRequest(request: Request): Promise<Response> {
    const idempotencyKey = request.headers.get('Idempotency-Key');
    if (!idempotencyKey) return fetchWholeResponse(request);
    return this.writeQueue.runTask(async () => {
      const response = await fetchWholeResponse(request);
      if (response.status === 401) return response;
      const error = response.ok ? undefined : ((await response.clone().json()) as ErrorBody);
      this.log.recordAnswer(idempotencyKey, error?.code);
      return response;
    });
  }
}

async function fetchWholeResponse(request: Request): Promise<Response> {
  const response = await fetch(request);
  return new Response(await response.arrayBuffer(), response);
}
