import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { WEB_DIRECTORY } from './paths';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

/** A path that names no file is a deep link, which the app resolves. */
function resolveFilePath(requestUrl = '/'): string {
  const filePath = path.join(WEB_DIRECTORY, new URL(requestUrl, 'http://localhost').pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(WEB_DIRECTORY, 'index.html');
}

/** Serves the exported app on a free loopback port. */
export async function startWebServer() {
  const server = createServer((request, response) => {
    const filePath = resolveFilePath(request.url);
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop: () => server.close() };
}
