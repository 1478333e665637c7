import { asFunction, asValue, createContainer, type AwilixContainer } from 'awilix';

import { AuthController } from './src/api/controllers/auth.controller';
import { HealthController } from './src/api/controllers/health.controller';
import { TipController } from './src/api/controllers/tip.controller';
import type { Storage } from './src/repositories/storage';
import { AuthService } from './src/services/auth.service';
import { RateLimitService } from './src/services/rate-limit.service';
import { TipService } from './src/services/tip.service';

type Cradle = Storage & {
  rateLimitService: RateLimitService;
  authService: AuthService;
  tipService: TipService;
  authController: AuthController;
  tipController: TipController;
  healthController: HealthController;
};

export function createAppContainer(
  storage: Storage,
  ipHashSecret: string,
): AwilixContainer<Cradle> {
  return createContainer<Cradle>({ strict: true }).register({
    tipRepository: asValue(storage.tipRepository),
    tokenRepository: asValue(storage.tokenRepository),
    healthRepository: asValue(storage.healthRepository),
    rateLimiters: asValue(storage.rateLimiters),

    rateLimitService: asFunction(
      (cradle: Cradle) => new RateLimitService(cradle.rateLimiters),
    ).singleton(),
    authService: asFunction(
      (cradle: Cradle) =>
        new AuthService(cradle.tokenRepository, cradle.rateLimitService, ipHashSecret),
    ).singleton(),
    tipService: asFunction(
      (cradle: Cradle) => new TipService(cradle.tipRepository, cradle.rateLimitService),
    ).singleton(),

    authController: asFunction((cradle: Cradle) => new AuthController(cradle.authService)),
    tipController: asFunction((cradle: Cradle) => new TipController(cradle.tipService)),
    healthController: asFunction((cradle: Cradle) => new HealthController(cradle.healthRepository)),
  });
}
