import type { Services } from '@core/ports/services';
import { isSameRoute, type Draft } from '@core/roadbook/draft';
import type { Database } from '@data/database';
import { deleteDraft, findDraft, listDrafts, writeDraft } from '@data/drafts';
import { findRoadbook } from '@data/roadbooks';
import type { Revision } from '@state/revision';
import { readRoute, writeRoute, type Route } from '@state/route';

/** What an editor starts from. Both are null for a new roadbook. */
export interface EditorSource {
  id: string;
  saved: Route | null;
  unfinished: Draft | null;
}

/** Work in progress, in the database. */
export function createDrafts({ clock }: Services, database: Database, revision: Revision) {
  return {
    list: () => database.read(listDrafts),

    readSource: (id: string) =>
      database.read(async (sql): Promise<EditorSource> => ({
        id,
        saved: (await findRoadbook(sql, id)) && (await readRoute(sql, id)),
        unfinished: await findDraft(sql, id),
      })),

    keep: (draft: Draft) => database.write((sql) => writeDraft(sql, draft)),
    discard: (id: string) => revision.write((sql) => deleteDraft(sql, id)),

    /** Turns the draft into its roadbook. An imported track stays as it is. */
    publish: (draft: Draft, saved: Route | null) =>
      revision.write(async (sql) => {
        const hasMoved = !saved || !isSameRoute(saved.waypoints, draft.waypoints);
        const routeVersion = (saved?.roadbook.routeVersion ?? 0) + (hasMoved ? 1 : 0);
        await writeRoute(
          sql,
          { id: draft.id, sourceFormat: 'created', updatedAt: clock.now(), routeVersion },
          { ...draft, track: saved?.outline ?? [] },
        );
        await deleteDraft(sql, draft.id);
      }),
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
