import type { ErrorCode, NewTipRequest, Tip } from '@fivetill/contract';

import type { Clock } from '@/ports/clock';
import type { HttpClient, HttpRequest, HttpResponse } from '@/ports/tips';

const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  rate_limited: 429,
  unavailable: 503,
} satisfies Partial<Record<ErrorCode, number>>;

export type SimulatedErrorCode = keyof typeof ERROR_STATUSES;

export type Route = 'token' | 'list' | 'post' | 'report' | 'delete';

/** Replaces a route's behavior. `handleRequest` runs the normal behavior. */
type Interceptor = (handleRequest: () => HttpResponse) => Promise<HttpResponse>;

/**
 * The tips server's routes, in process, with a request log and faults on demand. It lists every
 * tip whatever the cell, and has no limits or moderation of its own.
 */
export class FakeTipsServer implements HttpClient {
  readonly requests: HttpRequest[] = [];
  readonly tips = new Map<string, Tip>();
  readonly validTokens = new Set<string>();
  private readonly authorTokensByTipId = new Map<string, string>();
  private readonly interceptors = new Map<Route, Interceptor>();
  private issuedTokenCount = 0;

  constructor(private readonly clock: Clock) {}

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    this.requests.push(request);
    const handleRequest = (): HttpResponse => this.handleRequest(request);
    const interceptor = this.interceptors.get(getRoute(request));
    return interceptor ? interceptor(handleRequest) : handleRequest();
  }

  listRequestedRoutes(): Route[] {
    return this.requests.map(getRoute);
  }

  addTip(newTip: Required<NewTipRequest>, createdAt = this.clock.getNow()): Tip {
    const tip = {
      ...newTip,
      createdAt: new Date(createdAt).toISOString(),
      reports: 0,
      authorHash: `author-of-${newTip.id}`,
    };
    this.tips.set(tip.id, tip);
    return tip;
  }

  refuseRequests(route: Route, code: SimulatedErrorCode, retryAfterSeconds?: number): void {
    const retryAfterHeader = retryAfterSeconds?.toString() ?? null;
    this.interceptors.set(route, async () => ({ ...buildErrorResponse(code), retryAfterHeader }));
  }

  /** Handles the route's requests, but fails them as if the response had been lost. */
  dropResponses(route: Route): void {
    this.interceptors.set(route, async (handleRequest) => {
      handleRequest();
      throw new Error('Simulated timeout');
    });
  }

  /** Keeps the route's requests in flight until the returned function is called. */
  blockRequests(route: Route): () => void {
    let unblockRequests = (): void => undefined;
    const unblocked = new Promise<void>((resolve) => {
      unblockRequests = resolve;
    });
    this.interceptors.set(route, (handleRequest) => unblocked.then(handleRequest));
    return unblockRequests;
  }

  clearFaults(): void {
    this.interceptors.clear();
  }

  private handleRequest(request: HttpRequest): HttpResponse {
    const route = getRoute(request);
    if (route === 'list') return buildResponse(200, [...this.tips.values()]);
    if (route === 'token') return this.issueToken();

    const token = request.headers.Authorization?.replace('Bearer ', '') ?? '';
    if (!this.validTokens.has(token)) return buildErrorResponse('unauthorized');
    if (route === 'post') return this.postTip(token, JSON.parse(request.body ?? ''));

    const [, , tipId = ''] = request.path.split('/');
    return route === 'report' ? this.reportTip(tipId) : this.deleteTip(token, tipId);
  }

  private issueToken(): HttpResponse {
    this.issuedTokenCount += 1;
    const token = `token-${this.issuedTokenCount}`;
    this.validTokens.add(token);
    return buildResponse(200, { token });
  }

  private postTip(token: string, newTip: Required<NewTipRequest>): HttpResponse {
    if (this.hasOtherAuthor(newTip.id, token)) return buildErrorResponse('conflict');
    this.authorTokensByTipId.set(newTip.id, token);
    return buildResponse(201, this.tips.get(newTip.id) ?? this.addTip(newTip));
  }

  private reportTip(tipId: string): HttpResponse {
    const tip = this.tips.get(tipId);
    if (!tip) return buildErrorResponse('not_found');
    this.tips.set(tipId, { ...tip, reports: tip.reports + 1 });
    return buildResponse(204);
  }

  private deleteTip(token: string, tipId: string): HttpResponse {
    if (this.hasOtherAuthor(tipId, token)) return buildErrorResponse('forbidden');
    this.tips.delete(tipId);
    return buildResponse(204);
  }

  private hasOtherAuthor(tipId: string, token: string): boolean {
    return this.tips.has(tipId) && this.authorTokensByTipId.get(tipId) !== token;
  }
}

function getRoute({ method, path }: HttpRequest): Route {
  if (method === 'GET') return 'list';
  if (method === 'DELETE') return 'delete';
  if (path === '/auth/anonymous') return 'token';
  return path === '/tips' ? 'post' : 'report';
}

function buildResponse(status: number, body?: object): HttpResponse {
  return { status, retryAfterHeader: null, body: body ? JSON.stringify(body) : '' };
}

function buildErrorResponse(code: SimulatedErrorCode): HttpResponse {
  return buildResponse(ERROR_STATUSES[code], { code, message: `Simulated ${code}` });
}
