import { buildDefaultSettings, type Settings } from '@/domain/settings';
import type { Database } from '@/ports/database';

type SettingRow = { key: string; value: string };

/** Stores one JSON value per changed setting. The others keep their defaults. */
export class SettingsRepository {
  constructor(
    private readonly database: Database,
    private readonly getDefaultCurrency: () => string,
  ) {}

  async getSettings(): Promise<Settings> {
    const rows = await this.database.getAllAsync<SettingRow>('SELECT key, value FROM settings', []);
    const storedValues = Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
    return { ...buildDefaultSettings(this.getDefaultCurrency()), ...storedValues };
  }

  async deleteAll(): Promise<void> {
    await this.database.runAsync('DELETE FROM settings', []);
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    for (const [key, value] of Object.entries(changes)) {
      const sql = 'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)';
      await this.database.runAsync(sql, [key, JSON.stringify(value)]);
    }
  }
}
