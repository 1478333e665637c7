import { randomBytes } from 'node:crypto';

import type { RateLimitService } from './rate-limit.service';
import { hashClientIp } from '../lib/client-ip';
import { hashToken } from '../lib/hash';
import type { TokenRepository } from '../repositories/storage';

const TOKEN_BYTE_COUNT = 32;

export class AuthService {
  constructor(
    private readonly tokenRepository: TokenRepository,
    private readonly rateLimitService: RateLimitService,
    private readonly ipHashSecret: string,
  ) {}

  async issueToken(clientIp: string): Promise<string> {
    await this.rateLimitService.consumePoint('token', hashClientIp(clientIp, this.ipHashSecret));
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.tokenRepository.insertToken(hashToken(token));
    return token;
  }

  isTokenValid(token: string): Promise<boolean> {
    return this.tokenRepository.hasToken(hashToken(token));
  }
}
