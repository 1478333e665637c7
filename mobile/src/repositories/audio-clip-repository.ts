import type { Database } from '@/ports/database';

export class AudioClipRepository {
  constructor(private readonly database: Database) {}
}
