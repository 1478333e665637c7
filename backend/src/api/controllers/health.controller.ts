import type { Response } from 'express';

import type { HealthRepository } from '../../repositories/storage';

export class HealthController {
  constructor(private readonly healthRepository: HealthRepository) {}

  async checkHealth(response: Response): Promise<void> {
    await this.healthRepository.checkConnections();
    response.json({ status: 'ok' });
  }
}
