/* eslint-disable no-empty-pattern -- Playwright requires a destructuring pattern as the first parameter. */
import { randomUUID } from 'node:crypto';

import { FakeApi } from '../../../dev/api/fake-api';
import { createFakeHttpClient } from '../../../dev/api/http-client';
import { createRequestSender } from '../../../src/services/api/client';
import type { Circle, Kid } from '../../../src/services/api/types';
import { arrangeCircle, arrangeKid, test as baseTest } from '../support';
import { createServerBackend, signUpTestUser, type Backend, type TestUser } from '../support/test-user';

interface ContractFixtures {
  backend: Backend;
  /** The organizer of `circle`, and the guardian of `maya`. */
  dana: TestUser;
  /** Members of `circle`. */
  sam: TestUser;
  priya: TestUser;
  /** In no circle. */
  stranger: TestUser;
  circle: Circle;
  maya: Kid;
}

const serverTest = baseTest.extend<ContractFixtures>({
  backend: ({ server }, provide) => provide(createServerBackend(server)),
  dana: async ({ backend }, provide) => provide(await signUpTestUser(backend, { displayName: 'Dana' })),
  sam: async ({ backend }, provide) => provide(await signUpTestUser(backend, { displayName: 'Sam' })),
  priya: async ({ backend }, provide) => provide(await signUpTestUser(backend, { displayName: 'Priya' })),
  stranger: async ({ backend }, provide) => provide(await signUpTestUser(backend, { displayName: 'Alex' })),
  circle: async ({ dana, sam, priya }, provide) => provide(await arrangeCircle(dana, [sam, priya])),
  maya: async ({ dana, circle }, provide) => provide(await arrangeKid(dana, circle)),
});

function createFakeBackend(): Backend {
  const codesByEmail = new Map<string, string>();
  const api = new FakeApi({
    generateId: randomUUID,
    sendSignInCode: (email, code) => codesByEmail.set(email, code),
  });
  return {
    createSender: () => createRequestSender(createFakeHttpClient(api)),
    getSignInCode: async (email) => codesByEmail.get(email)!,
  };
}

const fakeTest = serverTest.extend({ backend: ({}, provide) => provide(createFakeBackend()) });

/** Declares the tests twice: against the real server, and against the in-memory API. */
export function describeContract(declareTests: (test: typeof serverTest) => void): void {
  serverTest.describe('server', () => declareTests(serverTest));
  fakeTest.describe('in-memory API', () => declareTests(fakeTest));
}
