import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, defaults } from 'pg';

const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://localhost/postgres';

// The server and psql default to the OS user. pg reads $USER, which a container may not set.
defaults.user = userInfo().username;

/** Returns the URL of a database that does not exist yet. The dev server creates it. */
export function generateDatabaseUrl(): string {
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = `thirdrow_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const client = new Client(ADMIN_DATABASE_URL);
  await client.connect();
  try {
    await client.query(`drop database if exists ${client.escapeIdentifier(databaseName)} with (force)`);
  } finally {
    await client.end();
  }
}
