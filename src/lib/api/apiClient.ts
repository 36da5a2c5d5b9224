import type { Endpoint, EndpointInput, EndpointOutput } from '@swathline/domain/endpoints/endpoint';
import { errorSchema } from '@swathline/domain/schemas/primitives';
import { type AxiosRequestConfig, create as createAxios, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;

/** `status` is null when no answer came from the Swathline server. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly retryAfterS = 0,
  ) {
    super(message);
  }
}

/** True when repeating the request would give the same refusal. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && [400, 403, 404, 409, 413].includes(error.status ?? 0);
}

export interface ApiClient {
  request: <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => Promise<EndpointOutput<E>>;
  /** For a response that the platform writes straight to a file. */
  describeDownload: <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
  ) => { url: string; headers: Record<string, string> };
}

interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  onUnauthorized?: () => void;
}

function createRequestConfig(
  { method, url, bodyLimit }: Endpoint,
  input: { params?: unknown; querystring?: unknown; body?: unknown },
): AxiosRequestConfig {
  const pathParams = new Map<string, string>(Object.entries(input.params ?? {}));
  return {
    method,
    url: url.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(pathParams.get(name) ?? ''),
    ),
    params: input.querystring,
    data: input.body,
    timeout: bodyLimit ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  };
}

function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const { data: body } = errorSchema.safeParse(response?.data);
  return response && body
    ? new ApiError(
        response.status,
        body.code,
        body.message,
        Number(response.headers['retry-after'] ?? 0),
      )
    : new ApiError(null, 'unreachable', 'The server cannot be reached. Check your connection.');
}

export function createApiClient({ serverUrl, token, onUnauthorized }: ApiClientOptions): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  // Strict parsing, so that a captive portal's page never counts as a saved write.
  const http = createAxios({
    baseURL: serverUrl,
    headers,
    transformResponse: (text: string): unknown => JSON.parse(text),
  });

  return {
    async request<E extends Endpoint>(endpoint: E, input: EndpointInput<E>) {
      try {
        return (await http.request<EndpointOutput<E>>(createRequestConfig(endpoint, input))).data;
      } catch (error) {
        const apiError = toApiError(error);
        if (apiError.status === 401) onUnauthorized?.();
        throw apiError;
      }
    },
    describeDownload: (endpoint, input) => ({
      url: http.getUri(createRequestConfig(endpoint, input)),
      headers,
    }),
  };
}
