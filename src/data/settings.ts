import type { Sql } from '@core/ports/sql';
import { DEFAULT_SETTINGS, type Settings } from '@core/settings';

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM settings', []);
  return { ...DEFAULT_SETTINGS, ...(row && (JSON.parse(row.json) as Partial<Settings>)) };
}

export async function writeSettings(sql: Sql, settings: Settings): Promise<void> {
  await sql.run('REPLACE INTO settings (id, json) VALUES (1, ?)', [JSON.stringify(settings)]);
}
