import { create, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

/** Resolves to the response body, or rejects with an `ApiError`. */
export type SendRequest = <Result>(config: AxiosRequestConfig) => Promise<Result>;

/** One operation of the contract. `params` holds its path and query values by name, and its body as `input`. */
export type ApiOperation<Params, Result> = (send: SendRequest, params: Params) => Promise<Result>;

export function createHttpClient(baseUrl: string): AxiosInstance {
  return create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

export function createRequestSender(httpClient: AxiosInstance): SendRequest {
  return async (config) => {
    try {
      return (await httpClient.request(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}

export function addBearerToken(send: SendRequest, token: string): SendRequest {
  return addHeader(send, 'Authorization', `Bearer ${token}`);
}

export function addIdempotencyKey(send: SendRequest, idempotencyKey: string): SendRequest {
  return addHeader(send, 'Idempotency-Key', idempotencyKey);
}

function addHeader(send: SendRequest, name: string, value: string): SendRequest {
  return (config) => send({ ...config, headers: { ...config.headers, [name]: value } });
}
