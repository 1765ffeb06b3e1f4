import { createHttpClient } from '../../src/services/api/client';
import { APP_OPERATIONS } from '../support/app-operations';

// Every path parameter reads as "value", whatever its name.
const params = new Proxy({}, { get: (_target, name) => (name === 'input' ? { kidIds: [] } : 'value') });

test.each(APP_OPERATIONS)('$operationId sends $method $path', async ({ path, method, sendOperation }) => {
  const send = jest.fn();

  await sendOperation(send, params);

  expect(send.mock.calls).toMatchObject([
    [{ method: method.toUpperCase(), url: path.replace(/\{\w+\}/g, 'value') }],
  ]);
});

test('requests time out after 10 s', () => {
  expect(createHttpClient('https://api.thirdrow.example').defaults.timeout).toBe(10_000);
});
