import type { Sql } from '@core/ports/sql';
import type { Draft, DraftSummary } from '@core/roadbook/draft';

export function listDrafts(sql: Sql): Promise<DraftSummary[]> {
  return sql.all(
    `SELECT id, json ->> 'name' AS name, json_array_length(json, '$.waypoints') AS waypointCount
     FROM drafts ORDER BY rowid DESC`,
    [],
  );
}

export async function findDraft(sql: Sql, id: string): Promise<Draft | null> {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM drafts WHERE id = ?', [id]);
  return row ? (JSON.parse(row.json) as Draft) : null;
}

export async function writeDraft(sql: Sql, draft: Draft): Promise<void> {
  await sql.run('REPLACE INTO drafts (id, json) VALUES (?, ?)', [draft.id, JSON.stringify(draft)]);
}

export async function deleteDraft(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM drafts WHERE id = ?', [id]);
}
