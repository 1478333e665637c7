import type { TipDocument } from '@/repositories/tip-document';

import type { TipsApi } from './tips-api';
import { hasErrorCode, isUnauthorized } from './tips-api-error';

/** Keeps the stored value under the 2 kB that every keychain accepts. */
const MAX_TOKEN_COUNT = 20;

type AuthorizedCall = (token: string) => Promise<void>;

/** Supplies the anonymous token to API calls, which must run one at a time. */
export class TipAuthenticator {
  constructor(
    private readonly api: TipsApi,
    private readonly tokens: TipDocument<string[]>,
  ) {}

  /** Signs in on first use. After a 401, fetches a new token and repeats `call` once. */
  async runWithToken(call: AuthorizedCall): Promise<void> {
    const [storedToken] = await this.tokens.readData();
    try {
      await (storedToken === undefined ? this.runWithNewToken(call) : call(storedToken));
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      await this.runWithNewToken(call);
    }
  }

  /**
   * Runs a call that only a tip's author may make. The tip may predate the current token, so a 403
   * repeats the call with each replaced token. Returns false if the server accepts none.
   */
  async runAsAuthor(call: AuthorizedCall): Promise<boolean> {
    try {
      await this.runWithToken(call);
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'forbidden')) throw error;
    }

    const [, ...replacedTokens] = await this.tokens.readData();
    for (const token of replacedTokens) {
      try {
        await call(token);
        return true;
      } catch (error) {
        if (!hasErrorCode(error, 'forbidden') && !hasErrorCode(error, 'unauthorized')) throw error;
      }
    }
    return false;
  }

  private async runWithNewToken(call: AuthorizedCall): Promise<void> {
    const newToken = await this.api.createToken();
    await this.tokens.updateData((tokens) => [newToken, ...tokens].slice(0, MAX_TOKEN_COUNT));
    try {
      await call(newToken);
    } catch (error) {
      // A token that was never accepted owns no tips, and must not displace one that does.
      if (isUnauthorized(error)) await this.tokens.updateData((tokens) => tokens.slice(1));
      throw error;
    }
  }
}
