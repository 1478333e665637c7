import type { TokenResponse } from '@fivetill/contract';
import type { Request, Response } from 'express';

import type { AuthService } from '../../services/auth.service';

export class AuthController {
  constructor(private readonly authService: AuthService) {}

  async issueToken(request: Request, response: Response<TokenResponse>): Promise<void> {
    // request.ip is undefined only after the client has disconnected.
    const token = await this.authService.issueToken(request.ip ?? '');
    response.json({ token });
  }
}
