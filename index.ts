import { registerApp } from './src/register-app';
import { createHttpClient } from './src/services/api/client';
import { createExpoAdapters } from './src/services/device/expo';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set at build time: see docs/phone-builds.md');

registerApp({ adapters: createExpoAdapters(apiUrl), httpClient: createHttpClient(apiUrl) });
