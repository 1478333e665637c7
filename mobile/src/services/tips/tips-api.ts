import { encodeGeohash6, type NewTipRequest, type Tip } from '@fivetill/contract';

import type { TipDraft } from '@/domain/tips/outbox';
import { isRecord, isTip, parseJson } from '@/domain/tips/type-guards';
import type { HttpClient, HttpRequest } from '@/ports/tips';

import { createResponseError, TipsApiError } from './tips-api-error';

/** The tips server's routes. Each method makes one request and rejects with a `TipsApiError`. */
export class TipsApi {
  constructor(private readonly httpClient: HttpClient | null) {}

  async createToken(): Promise<string> {
    const request: HttpRequest = { method: 'POST', path: '/auth/anonymous', headers: {} };
    const body = await this.sendRequest(request, 200);
    if (isRecord(body) && typeof body.token === 'string') return body.token;
    throw createBodyError('a token');
  }

  /** Skips a tip that this version cannot show, such as one in a category added later. */
  async listTips(geohash6: string): Promise<Tip[]> {
    const request: HttpRequest = { method: 'GET', path: `/tips?geohash6=${geohash6}`, headers: {} };
    const body = await this.sendRequest(request, 200);
    if (Array.isArray(body)) return body.filter(isTip);
    throw createBodyError('an array of tips');
  }

  async postTip(token: string, tipId: string, draft: TipDraft): Promise<Tip> {
    const newTip: NewTipRequest = { id: tipId, geohash6: encodeGeohash6(draft), ...draft };
    const request: HttpRequest = {
      method: 'POST',
      path: '/tips',
      headers: { ...buildAuthHeaders(token), 'Content-Type': 'application/json' },
      body: JSON.stringify(newTip),
    };
    const body = await this.sendRequest(request, 201);
    if (isTip(body)) return body;
    throw createBodyError('a tip');
  }

  async reportTip(token: string, tipId: string): Promise<void> {
    const path = `/tips/${encodeURIComponent(tipId)}/report`;
    await this.sendRequest({ method: 'POST', path, headers: buildAuthHeaders(token) }, 204);
  }

  async deleteTip(token: string, tipId: string): Promise<void> {
    const path = `/tips/${encodeURIComponent(tipId)}`;
    await this.sendRequest({ method: 'DELETE', path, headers: buildAuthHeaders(token) }, 204);
  }

  /** Requires the exact status, because a Wi-Fi sign-in page answers any request with 200. */
  private async sendRequest(request: HttpRequest, expectedStatus: number): Promise<unknown> {
    if (!this.httpClient) {
      throw new TipsApiError('This build has no tips server URL', { reason: 'offline' });
    }
    const response = await this.httpClient.sendRequest(request).catch((error: unknown) => {
      const message = `No response from the tips server: ${String(error)}`;
      throw new TipsApiError(message, { reason: 'no_response' });
    });
    if (response.status !== expectedStatus) throw createResponseError(response);
    return parseJson(response.body);
  }
}

function buildAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function createBodyError(expectedContent: string): TipsApiError {
  const message = `The tips server's response body is not ${expectedContent}`;
  return new TipsApiError(message, { reason: 'server_error' });
}
