import { randomUUID } from 'node:crypto';

import { FakeApi } from '../../dev/api/fake-api';
import { seedApi } from '../../dev/api/seed';

export const EMAIL = 'dana@example.com';

export function createSeededApi() {
  const api = new FakeApi({ generateId: randomUUID, sendSignInCode: jest.fn() });
  seedApi(api, 'America/Chicago');
  return api;
}
