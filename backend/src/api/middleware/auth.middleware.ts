import type { NextFunction, Request, Response } from 'express';

import { ApiError } from '../../errors/api.error';
import type { AuthService } from '../../services/auth.service';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export type AuthenticatedResponse = Response<unknown, { token: string }>;

export type AuthMiddleware = (
  request: Request,
  response: AuthenticatedResponse,
  next: NextFunction,
) => Promise<void>;

/** Requires a valid bearer token and stores it in `response.locals.token`. */
export function createAuthMiddleware(authService: AuthService): AuthMiddleware {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    if (!token || !(await authService.isTokenValid(token))) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'Authorization must contain a valid bearer token');
    }
    response.locals.token = token;
    next();
  };
}
