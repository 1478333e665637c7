export type HttpRequest = {
  method: 'GET' | 'POST' | 'DELETE';
  /** Relative to the server's base URL. Starts with a slash and includes the query string. */
  path: string;
  headers: Record<string, string>;
  body?: string;
};

export type HttpResponse = {
  status: number;
  retryAfterHeader: string | null;
  body: string;
};

export type HttpClient = {
  /** Resolves for every status. Rejects if the whole response does not arrive in time. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type TipAdapters = {
  /** Null in a build without a tips server. */
  httpClient: HttpClient | null;
  /** Holds the outbox and the ids of hidden tips. */
  storage: KeyValueStorage;
  /** Holds the tokens, encrypted by the OS. */
  secureStorage: KeyValueStorage;
};
