import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { createHttpClient } from '../../src/services/api/client';
import type { SyncChanges, SyncScope, Tombstone } from '../../src/services/api/types';
import { buildSyncPage, buildSyncScope, buildUser } from './builders';

interface RecordedRequest {
  /** The method and path, such as `POST /drive-slots/drive-slot-1/take`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
  idempotencyKey: unknown;
}

export type Reply = { status: number; body?: unknown } | 'networkError' | 'timeout';
type Responder = Reply | Promise<Reply> | ((request: RecordedRequest) => Reply | Promise<Reply>);

export function buildErrorReply(status: number, code: string, message: string): Reply {
  return { status, body: { code, message } };
}

/**
 * A scripted server behind the real HTTP client. Unless a test scripts a route, `GET /sync` sends the
 * published rows, `POST /auth/verify` signs in the first of `users`, and any other request gets 204.
 * A write changes no row by itself: publish what the server would have stored.
 */
export class TestTransport {
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails as a network error and is not recorded. */
  isReachable = true;
  private readonly publishedScopes: SyncScope[] = [];
  private readonly responders = new Map<string, Responder>();
  private readonly oneTimeResponders = new Map<string, Responder[]>();

  constructor(rows: SyncChanges = {}) {
    const user = rows.users?.[0] ?? buildUser();
    this.publish({ ...rows, users: [user] });
    this.reply('GET /sync', ({ query }) => ({ status: 200, body: this.getPage(Number(query.since ?? 0)) }));
    this.reply('POST /auth/verify', () => {
      const token = `token-${this.listRequests('POST /auth/verify').length}`;
      return { status: 200, body: { token, user } };
    });
  }

  /** Returns a new client. A test that restarts the app needs a new one for each start. */
  createHttpClient() {
    const httpClient = createHttpClient('https://api.thirdrow.example');
    httpClient.defaults.adapter = this.adapter;
    return httpClient;
  }

  /** Makes the next poll bring these rows and tombstones. */
  publish(changes: SyncChanges, deletions: Tombstone[] = []) {
    this.publishedScopes.push(
      buildSyncScope({ changes, deletions, isSnapshot: this.publishedScopes.length === 0 }),
    );
  }

  reply(route: string, responder: Responder) {
    this.responders.set(route, responder);
  }

  /** One-time replies are used in order, before the one given to `reply`. */
  replyOnce(route: string, responder: Responder) {
    this.oneTimeResponders.set(route, [...(this.oneTimeResponders.get(route) ?? []), responder]);
  }

  listRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  listBodies(route: string) {
    return this.listRequests(route).map(({ body }) => body);
  }

  /** Returns the requests that carry an idempotency key. */
  listWrites() {
    return this.requests.filter((request) => request.idempotencyKey !== undefined);
  }

  private getPage(index: number) {
    const nextIndex = Math.min(index + 1, this.publishedScopes.length);
    return buildSyncPage({
      cursor: String(nextIndex),
      hasMore: nextIndex < this.publishedScopes.length,
      scopes: [this.publishedScopes[index] ?? buildSyncScope()],
    });
  }

  private getReply(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) return 'networkError';
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.get('Authorization'),
      idempotencyKey: config.headers.get('Idempotency-Key'),
    };
    this.requests.push(request);
    const responder = this.oneTimeResponders.get(request.route)?.shift() ??
      this.responders.get(request.route) ?? { status: 204 };
    return typeof responder === 'function' ? responder(request) : responder;
  }

  private readonly adapter: AxiosAdapter = async (config) => {
    const reply: Reply = await this.getReply(config);
    if (reply === 'networkError') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply === 'timeout') throw new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED, config);

    const response = {
      status: reply.status,
      statusText: '',
      data: JSON.stringify(reply.body),
      headers: {},
      config,
    };
    if (reply.status >= 400) throw new AxiosError('Request failed', undefined, config, undefined, response);
    return response;
  };
}
