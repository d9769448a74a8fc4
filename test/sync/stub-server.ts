import type { ChangeSet, ErrorCode } from '@/api/schema';

import { buildChangeSet } from './factories';

type Responder = (request: Request, signal: AbortSignal) => Response | Promise<Response>;

export interface RecordedRequest {
  /** Such as `PUT /customers/customer-1`. */
  route: string;
  headers: Headers;
  body: string;
}

export function respondWithError(status: number, code: ErrorCode): Responder {
  return () => Response.json({ code, message: code, fields: null }, { status });
}

export function respondWithChanges(changes: Partial<ChangeSet>): Responder {
  return () => Response.json(buildChangeSet(changes));
}

export function failConnection(): never {
  throw new TypeError('fetch failed');
}

/**
 * Serves the published changes, one page each, and accepts every write with an empty ChangeSet.
 * It has no business rules: tests script each other answer, or use the real server.
 */
export class StubServer {
  readonly requests: RecordedRequest[] = [];
  isReachable = true;
  private databaseEpoch = 1;
  private changeSets: ChangeSet[] = [];
  private readonly respondersByRoute = new Map<string, Responder[]>();

  readonly fetch = async (request: Request, { signal }: { signal: AbortSignal }) => {
    signal.throwIfAborted();
    if (!this.isReachable) failConnection();
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    this.requests.push({ route, headers: request.headers, body: await request.text() });
    const responder = this.respondersByRoute.get(route)?.shift();
    if (responder) return responder(request, signal);
    if (route !== 'GET /changes') return Response.json(buildChangeSet());
    return Response.json(this.getPage(Number(url.searchParams.get('cursor'))));
  };

  publishChanges(changes: Partial<ChangeSet>): void {
    this.changeSets.push(buildChangeSet(changes));
  }

  /** Keeps the first `changeSetCount` published changes, under a new epoch. */
  restoreDatabase(changeSetCount: number): void {
    this.changeSets = this.changeSets.slice(0, changeSetCount);
    this.databaseEpoch += 1;
  }

  respondOnce(route: string, responder: Responder): void {
    this.respondersByRoute.set(route, [...(this.respondersByRoute.get(route) ?? []), responder]);
  }

  getWrites(): RecordedRequest[] {
    return this.requests.filter(({ route }) => !route.startsWith('GET'));
  }

  getWriteRoutes(): string[] {
    return this.getWrites().map(({ route }) => route);
  }

  private getPage(cursor: number) {
    const latestChangeSeq = this.changeSets.length;
    return {
      ...buildChangeSet(this.changeSets[cursor]),
      cursor: Math.min(cursor + 1, latestChangeSeq),
      hasMore: cursor + 1 < latestChangeSeq,
      databaseEpoch: `epoch-${this.databaseEpoch}`,
      latestChangeSeq,
    };
  }
}
