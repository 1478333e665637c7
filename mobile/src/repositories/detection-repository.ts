import type { Database } from '@/ports/database';

export class DetectionRepository {
  constructor(private readonly database: Database) {}
}
