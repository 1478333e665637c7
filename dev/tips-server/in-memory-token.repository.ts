import type { TokenRepository } from '@fivetill/backend/src/repositories/storage';

export class InMemoryTokenRepository implements TokenRepository {
  private readonly tokenHashes = new Set<string>();

  async insertToken(tokenHash: string): Promise<void> {
    this.tokenHashes.add(tokenHash);
  }

  async hasToken(tokenHash: string): Promise<boolean> {
    return this.tokenHashes.has(tokenHash);
  }
}
