import createClient, { type Client } from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const STATUSES_WITH_JSON_BODY = [200, 201];

export type ApiClient = Client<paths>;

export interface TokenProvider {
  getAccessToken(): Promise<string>;
  /** Returns a token newer than `rejectedToken`. Concurrent calls share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['ApiError'];
  response: Response;
}

/** Reads the body as well, so that the timeout covers a response that stalls after its headers. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    // Android resolves with the part of the body that arrived before a failure or an abort.
    if (STATUSES_WITH_JSON_BODY.includes(response.status)) JSON.parse(body);
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch (cause) {
    const reason = controller.signal.aborted
      ? `timed out after ${REQUEST_TIMEOUT_MS} ms`
      : 'failed';
    throw new NetworkError(`${request.method} request ${reason}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function fetchWithToken(request: Request, accessToken: string): Promise<Response> {
  const authorizedRequest = request.clone();
  authorizedRequest.headers.set('Authorization', `Bearer ${accessToken}`);
  return fetchWithTimeout(authorizedRequest);
}

/** For the endpoints that take no bearer token. */
export function createPublicApiClient(serverUrl: string): ApiClient {
  return createClient<paths>({ baseUrl: serverUrl, fetch: fetchWithTimeout });
}

/** Sends the bearer token, and repeats a request once with a refreshed token after status 401. */
export function createApiClient(serverUrl: string, tokens: TokenProvider): ApiClient {
  return createClient<paths>({
    baseUrl: serverUrl,
    async fetch(request) {
      const accessToken = await tokens.getAccessToken();
      const response = await fetchWithToken(request, accessToken);
      if (response.status !== 401) return response;
      return fetchWithToken(request, await tokens.refreshAccessToken(accessToken));
    },
  });
}

export function unwrapResponse<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (response.ok) return data as Data;
  if (error?.code) throw new ApiError(response.status, error);
  throw new NetworkError(`Response with status ${response.status} has no API error body`);
}
