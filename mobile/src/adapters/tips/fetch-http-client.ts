import { SECOND_MS } from '@/domain/time';
import { resolveWithin } from '@/lib/resolve-within';
import type { HttpClient, HttpResponse } from '@/ports/tips';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

export function createFetchHttpClient(baseUrl: string): HttpClient {
  const urlPrefix = baseUrl.replace(/\/+$/, '');

  return {
    async sendRequest({ path, ...requestInit }) {
      const controller = new AbortController();
      // Aborting is not enough: in Expo's fetch, text() never settles if the body is cut off.
      const response = await resolveWithin(
        fetchResponse(urlPrefix + path, { ...requestInit, signal: controller.signal }),
        REQUEST_TIMEOUT_MS,
      );
      if (response) return response;

      controller.abort();
      throw new Error(`The request timed out after ${REQUEST_TIMEOUT_MS} ms`);
    },
  };
}

async function fetchResponse(url: string, requestInit: RequestInit): Promise<HttpResponse> {
  // A proxy's cookie would link anonymous reads to each other and to the token.
  const response = await fetch(url, { ...requestInit, credentials: 'omit' });
  return {
    status: response.status,
    retryAfterHeader: response.headers.get('Retry-After'),
    body: await response.text(),
  };
}
