import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, NetworkError } from '@/api/errors';
import type { Schemas } from '@/types/api';
import type { ServiceAdapters } from '@/types/coreAdapters';

const REQUEST_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const STATUS_OK = 200;
const STATUS_NO_CONTENT = 204;
/** S3 answers 403 for a missing object if the signer may not list the bucket. */
const MISSING_OBJECT_STATUSES = [403, 404];

export interface HttpClientOptions {
  adapters: Pick<ServiceAdapters, 'sendRequest' | 'uploadFile' | 'openSocket'>;
  apiUrl: string;
  token?: string;
  onUnauthenticated?: () => void;
  onServerTime?: (serverTimeMs: number) => void;
}

export interface HttpClient {
  request<Result = void>(method: string, path: string, body?: unknown): Promise<Result>;
  upload(path: string, fields: Record<string, string>, bytes: Uint8Array): Promise<void>;
  /** Sends no token, because `url` belongs to the media store. */
  download(url: string): Promise<Uint8Array>;
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { adapters, apiUrl, token, onUnauthenticated, onServerTime } = options;
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createAxios({
    adapter: adapters.sendRequest,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function send(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    return client.request<unknown>(config).catch(throwNoResponse);
  }

  return {
    async request<Result>(method: string, path: string, body?: unknown) {
      const response = await send({ method, url: apiUrl + path, headers, data: body });
      const { status, data } = response;
      if (status === STATUS_NO_CONTENT || (status === STATUS_OK && typeof data === 'object')) {
        // The Date header has the format of toUTCString, which Date.parse must accept.
        if (response.headers.date) onServerTime?.(Date.parse(String(response.headers.date)));
        return data as Result;
      }
      if (!isErrorResponse(data)) {
        throw new NetworkError(`${method} ${path} got status ${status} without an API response`);
      }

      if (data.code === 'unauthenticated') onUnauthenticated?.();
      throw new ApiError(data.code, data.message);
    },

    async upload(path, fields, bytes) {
      const request = { url: apiUrl + path, headers, fields, bytes };
      const status = await adapters.uploadFile(request).catch(throwNoResponse);
      if (status !== STATUS_NO_CONTENT) throw new NetworkError(`POST ${path} got status ${status}`);
    },

    async download(url) {
      const { status, data } = await send({
        url,
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      if (status === STATUS_OK) return new Uint8Array(data as ArrayBuffer);

      const message = `Download got status ${status}`;
      throw MISSING_OBJECT_STATUSES.includes(status)
        ? new ApiError('not_found', message)
        : new NetworkError(message);
    },
  };
}

function throwNoResponse(cause: unknown): never {
  throw new NetworkError('Request got no response', { cause });
}

function isErrorResponse(data: unknown): data is Schemas['ErrorResponse'] {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}
