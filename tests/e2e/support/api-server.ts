import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { createHttpClient } from '../../../src/services/api/client';
import { dropDatabase, generateDatabaseUrl } from './database';
import { SERVER_BINARY_PATH } from './paths';

const START_TIMEOUT_MS = 60_000;

interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** One process of the server's dev entry, on its own port and database. */
export class ApiServer {
  readonly url: string;
  /** What the process has printed. */
  log = '';
  private readonly databaseUrl = generateDatabaseUrl();
  private readonly httpClient;
  private readonly childProcess;
  private readonly closeEvent;

  private constructor(address: string) {
    this.url = `http://${address}`;
    this.httpClient = createHttpClient(this.url);
    this.childProcess = spawn(SERVER_BINARY_PATH, ['-seed=false'], {
      env: { ...process.env, DATABASE_URL: this.databaseUrl, HTTP_ADDR: address, PUBLIC_URL: this.url },
    });
    this.childProcess.stdout.on('data', (chunk) => (this.log += chunk));
    this.childProcess.stderr.on('data', (chunk) => (this.log += chunk));
    this.closeEvent = once(this.childProcess, 'close');
  }

  static async start(): Promise<ApiServer> {
    const server = new ApiServer(`127.0.0.1:${await findFreePort()}`);
    try {
      await server.waitUntilReady();
      return server;
    } catch (cause) {
      server.childProcess.kill('SIGKILL');
      throw new Error(`start server at ${server.url}:\n${server.log}`, { cause });
    }
  }

  async stop(): Promise<void> {
    this.childProcess.kill('SIGKILL');
    await this.closeEvent;
    await dropDatabase(this.databaseUrl);
  }

  /** The server's clock runs on from `now`. Null restores real time. */
  async setClock(now: Date | null): Promise<void> {
    await this.httpClient.put('/dev/clock', { now });
  }

  /** Returns the mail sent to `email`, oldest first. */
  async listMail(email: string): Promise<Mail[]> {
    return (await this.httpClient.get('/dev/mail', { params: { to: email } })).data;
  }

  /** Waits until a sign-in code has been sent to `email`, and returns the latest one. */
  async getSignInCode(email: string): Promise<string> {
    const findCode = async () =>
      (await this.listMail(email)).flatMap(({ subject }) => subject.match(/\b\d{6}\b/) ?? []).at(-1) ?? '';
    await expect.poll(findCode).not.toBe('');
    return findCode();
  }

  private async waitUntilReady(): Promise<void> {
    const hasExited = () => this.childProcess.exitCode !== null;
    await expect(async () => hasExited() || (await this.httpClient.get('/readyz'))).toPass({
      timeout: START_TIMEOUT_MS,
      intervals: [100],
    });
    if (hasExited()) throw new Error(`exitCode=${this.childProcess.exitCode}`);
  }
}
