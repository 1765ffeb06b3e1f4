import { ApiError } from '../../src/services/api/api-error';
import { ConfirmedRows } from '../../src/sync/rows/confirmed-rows';
import { RowOverlay, type RowDraft } from '../../src/sync/rows/row-overlay';
import { Authenticator } from './authenticator';
import { ChangeLog } from './change-log';
import { runHandler } from './handlers';
import type { HandlerContext, Operation } from './operations';
import { matchRoute } from './routes';
import { reconcileReminders } from './rules/reminders';
import { checkReadable } from './scopes';

export interface FakeRequest {
  /** The method and path, such as `GET /sync`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  /** Empty when the request has no bearer token. */
  token: string;
  /** Empty when the request has none. */
  idempotencyKey: string;
}

interface FakeResponse {
  status: number;
  body: unknown;
}

interface FakeApiOptions {
  generateId(): string;
  /** Replaces the server's mail. */
  sendSignInCode(email: string, code: string): void;
}

/** The API of server/api/openapi.yaml, in memory. docs/development.md lists what it simplifies. */
export class FakeApi {
  /** An overlay over no confirmed rows is a plain store that the app's reducers can write. */
  readonly rows: RowDraft = new RowOverlay(new ConfirmedRows());
  readonly authenticator: Authenticator;
  private readonly changeLog = new ChangeLog(this.rows);
  private readonly responsesByKey = new Map<string, FakeResponse>();

  constructor(private readonly options: FakeApiOptions) {
    this.authenticator = new Authenticator(this.rows, options.generateId);
  }

  handleRequest(request: FakeRequest): FakeResponse {
    const response = this.responsesByKey.get(request.idempotencyKey) ?? this.buildResponse(request);
    // After a 401, the app sends the same key again with a new token.
    if (request.idempotencyKey && response.status !== 401) {
      this.responsesByKey.set(request.idempotencyKey, response);
    }
    return response;
  }

  createContext(userId: string, now = new Date()): HandlerContext {
    return { rows: this.rows, userId, now, generateId: this.options.generateId };
  }

  private buildResponse(request: FakeRequest): FakeResponse {
    try {
      const body = this.runOperation(request);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, details } = error;
      return { status, body: { code, message, details } };
    }
  }

  private runOperation({ route, query, body, token }: FakeRequest): unknown {
    const match = matchRoute(route);
    const operation = { name: match.name, params: { ...match.pathParams, ...query, input: body } };
    const { name, params } = operation as Operation;

    if (name === 'requestSignInCode') {
      const { email } = params.input;
      this.options.sendSignInCode(email, this.authenticator.issueCode(email));
      return undefined;
    }
    if (name === 'verifySignInCode') return this.authenticator.verifyCode(params.input);

    const context = this.createContext(this.authenticator.getUserId(token));
    if (name === 'signOut') return this.authenticator.revokeToken(token);
    if (name === 'getChanges') {
      reconcileReminders(context);
      return this.changeLog.getPage(context.userId, params.since);
    }
    checkReadable(this.rows, context.userId, match.pathParams);
    return runHandler(context, name, params);
  }
}
