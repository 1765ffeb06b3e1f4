import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY, SERVER_BINARY_PATH, WEB_DIRECTORY } from './paths';

const SOURCE_DIRECTORIES = ['src', 'dev', 'assets'];
const CONFIG_FILES = ['app.json', 'babel.config.js', 'package-lock.json'];
const SOURCE_HASH_PATH = path.join(WEB_DIRECTORY, 'source-hash.txt');

async function runCommand(command: string, args: string[]): Promise<void> {
  await promisify(execFile)(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => !filePath.includes('.expo') && statSync(filePath).isFile());
}

function hashAppSources(): string {
  const filePaths = [
    ...SOURCE_DIRECTORIES.flatMap((directory) => listFiles(path.join(ROOT_DIRECTORY, directory))),
    ...CONFIG_FILES.map((fileName) => path.join(ROOT_DIRECTORY, fileName)),
  ];
  const hash = createHash('sha256');
  filePaths.sort().forEach((filePath) => hash.update(filePath).update(readFileSync(filePath)));
  return hash.digest('hex');
}

/** Skips the export when the app's sources have not changed since the last one. */
async function exportWebApp(): Promise<void> {
  if (process.env.E2E_SKIP_EXPORT) return;
  const sourceHash = hashAppSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;

  await runCommand('npx', [
    'expo',
    'export',
    '--platform=web',
    '--no-minify',
    `--output-dir=${WEB_DIRECTORY}`,
    'dev',
  ]);
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

export default async function buildAppAndServer(): Promise<void> {
  await Promise.all([
    exportWebApp(),
    runCommand('go', ['-C', 'server', 'build', '-o', SERVER_BINARY_PATH, './dev']),
  ]);
}
