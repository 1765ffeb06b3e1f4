import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { createHttpClient } from '../../src/services/api/client';

interface Operation {
  operationId: string;
  tags: [string];
}

const paths: Record<string, Record<string, Operation>> = parse(
  readFileSync('server/api/openapi.yaml', 'utf8'),
).paths;

const appOperations = Object.entries(paths)
  .flatMap(([path, { parameters, ...operations }]) =>
    Object.entries(operations).map(([method, { operationId, tags }]) => ({
      path,
      method,
      operationId,
      tag: tags[0],
    })),
  )
  .filter(({ tag }) => tag !== 'health' && tag !== 'pages');

// Every path parameter reads as "value", whatever its name.
const params = new Proxy({}, { get: (_target, name) => (name === 'input' ? { kidIds: [] } : 'value') });

test.each(appOperations)('$operationId sends $method $path', async ({ path, method, operationId, tag }) => {
  const fileName = tag.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  const send = jest.fn();

  await jest.requireActual(`../../src/services/api/${fileName}`)[operationId](send, params);

  expect(send.mock.calls).toMatchObject([
    [{ method: method.toUpperCase(), url: path.replace(/\{\w+\}/g, 'value') }],
  ]);
});

test('requests time out after 10 s', () => {
  expect(createHttpClient('https://api.thirdrow.example').defaults.timeout).toBe(10_000);
});
