import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const SERVER_BINARY_PATH = path.join(ROOT_DIRECTORY, 'build/e2e/dev-server');
export const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/e2e/web');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
