import { AxiosError, type AxiosAdapter, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';

import { createHttpClient } from '../../src/services/api/client';
import type { FakeApi, FakeRequest } from './fake-api';
import { FAKE_API_URL } from './random-text';

/** The only form of the contract is that of `uploadFeed`. React Native's FormData has `getAll` but no `get`. */
function parseUploadForm(form: FormData): unknown {
  const [id] = form.getAll('id');
  const [color] = form.getAll('color');
  const [file] = form.getAll('file');
  return { id, color, file, kidIds: form.getAll('kidIds') };
}

function parseBody(data: string | FormData | undefined): unknown {
  if (typeof data !== 'string') return data && parseUploadForm(data);
  return JSON.parse(data, (_key, value) => (typeof value === 'string' ? value.trim() : value));
}

function parseRequest({ method = '', url, params, data, headers }: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${method.toUpperCase()} ${url}`,
    query: params ?? {},
    body: parseBody(data),
    token: String(headers.get('Authorization') ?? '').replace('Bearer ', ''),
    idempotencyKey: String(headers.get('Idempotency-Key') ?? ''),
  };
}

function createAxiosAdapter(api: FakeApi): AxiosAdapter {
  return async (config) => {
    const { status, body } = api.handleRequest(parseRequest(config));
    const response = { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
    if (status >= 400) throw new AxiosError(`status=${status}`, undefined, config, undefined, response);
    return response;
  };
}

/** Returns the app's HTTP client, with `api` in place of the network. */
export function createFakeHttpClient(api: FakeApi): AxiosInstance {
  return createHttpClient(FAKE_API_URL).create({ adapter: createAxiosAdapter(api) });
}
