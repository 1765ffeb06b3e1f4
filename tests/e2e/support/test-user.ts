import { randomBytes, randomUUID } from 'node:crypto';

import { updateAccount } from '../../../src/services/api/accounts';
import { requestSignInCode, verifySignInCode } from '../../../src/services/api/auth';
import {
  addBearerToken,
  addIdempotencyKey,
  createHttpClient,
  createRequestSender,
  type SendRequest,
} from '../../../src/services/api/client';
import { getChanges } from '../../../src/services/api/sync';
import type { EntityType, Row, SyncPage, UpdateAccountInput } from '../../../src/services/api/types';
import type { ApiServer } from './api-server';
import { TIME_ZONE } from './time-zone';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** The first argument of every function in src/services/api. Each call gets a new idempotency key. */
  send: SendRequest;
  /** Returns the rows of `entityType` that the server lets this user read now. */
  listRows<Type extends EntityType>(entityType: Type): Promise<Row<Type>[]>;
}

/** An implementation of the API: the real server or the in-memory one. */
export interface Backend {
  /** Returns a new client without a token. */
  createSender(): SendRequest;
  getSignInCode(email: string): Promise<string>;
}

export function generateEmail(): string {
  return `user-${randomBytes(4).toString('hex')}@example.com`;
}

/** Gives a client its own address, so that tests do not share the server's per-IP limits. */
export function generateForwardingHeaders(): Record<string, string> {
  return { 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` };
}

async function listRows<Type extends EntityType>(send: SendRequest, entityType: Type): Promise<Row<Type>[]> {
  const rows: Row<Type>[] = [];
  let page: SyncPage | undefined;
  do {
    page = await getChanges(send, { since: page?.cursor });
    rows.push(...page.scopes.flatMap(({ changes }) => (changes[entityType] ?? []) as Row<Type>[]));
  } while (page.hasMore);
  return rows;
}

export function createServerBackend(server: ApiServer): Backend {
  return {
    createSender: () =>
      createRequestSender(createHttpClient(server.url).create({ headers: generateForwardingHeaders() })),
    getSignInCode: (email) => server.getSignInCode(email),
  };
}

export function createTestUser(server: ApiServer, profile: UpdateAccountInput): Promise<TestUser> {
  return signUpTestUser(createServerBackend(server), profile);
}

export async function signUpTestUser(backend: Backend, profile: UpdateAccountInput): Promise<TestUser> {
  const email = generateEmail();
  const sendAnonymously = backend.createSender();
  await requestSignInCode(sendAnonymously, { input: { email } });
  const code = await backend.getSignInCode(email);
  const { token, user } = await verifySignInCode(sendAnonymously, { input: { email, code } });

  const send: SendRequest = (config) =>
    addIdempotencyKey(addBearerToken(sendAnonymously, token), randomUUID())(config);
  await updateAccount(send, { input: { timeZone: TIME_ZONE, ...profile } });
  return { id: user.id, email, token, send, listRows: (entityType) => listRows(send, entityType) };
}
