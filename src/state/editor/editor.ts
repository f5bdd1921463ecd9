import { createStore } from 'zustand';

import { causeOf } from '@core/result';
import {
  appendWaypoint,
  changeWaypoint,
  DRAFT_IS_FULL,
  isFull,
  nextWaypointName,
  removeWaypoint,
  reorderWaypoint,
} from '@core/roadbook/draft';
import type { Draft, EditorMode } from '@core/roadbook/draft';
import type { Place } from '@core/roadbook/roadbook';
import { dateText } from '@core/units/words';

import type { Drafts, EditorSource } from './drafts';

interface EditorState {
  draft: Draft;
  /** Earlier drafts, the latest last. */
  history: Draft[];
  hasChanges: boolean;
  problem: string | null;
}

function firstDraft({ id, saved, unfinished }: EditorSource, mode: EditorMode, now: number): Draft {
  if (unfinished) return unfinished;
  const { name, description } = saved?.roadbook ?? {
    name: `Route, ${dateText(now)}`,
    description: '',
  };
  const waypoints = (saved?.waypoints ?? []).map(({ seq, alongM, ...place }) => ({
    ...place,
    key: seq,
  }));
  return { id, mode, name, description, waypoints };
}

/** One open editor. Every change is stored at once, so that none depends on the app staying alive. */
export function createEditor(drafts: Drafts, source: EditorSource, mode: EditorMode, now: number) {
  const wasUnfinished = source.unfinished !== null;
  const store = createStore<EditorState>(() => ({
    draft: firstDraft(source, mode, now),
    history: [],
    hasChanges: wasUnfinished,
    problem: null,
  }));

  function show(draft: Draft, history: Draft[]): void {
    const hasChanges = wasUnfinished || history.length > 0;
    store.setState({ draft, history, hasChanges, problem: null });
    (hasChanges ? drafts.keep(draft) : drafts.discard(draft.id)).catch((error: unknown) => {
      store.setState({
        problem: `Your last change would be lost if the app closed. ${causeOf(error)}`,
      });
    });
  }

  function apply(edit: (draft: Draft) => Draft): void {
    const { draft, history } = store.getState();
    show(edit(draft), [...history, draft]);
  }

  /** Whether there is room for one more waypoint. When there is not, the user is told. */
  function checkRoom(): boolean {
    if (!isFull(store.getState().draft)) return true;
    store.setState({ problem: DRAFT_IS_FULL });
    return false;
  }

  async function close(work: Promise<void>): Promise<void> {
    await work;
    store.setState({ hasChanges: false });
  }

  return {
    store,
    checkRoom,
    isNew: source.saved === null,
    outline: source.saved?.outline ?? [],

    /** Gives the new waypoint's `seq`, or null at the limit. One with no name becomes "WP n". */
    add(place: Place): number | null {
      const { draft } = store.getState();
      if (!checkRoom()) return null;
      apply(() => appendWaypoint(draft, { ...place, name: place.name || nextWaypointName(draft) }));
      return draft.waypoints.length;
    },

    change: (seq: number, changes: Partial<Place>) =>
      apply((draft) => changeWaypoint(draft, seq, changes)),
    remove: (seq: number) => apply((draft) => removeWaypoint(draft, seq)),
    reorder: (from: number, to: number) => apply((draft) => reorderWaypoint(draft, from, to)),
    describe: (name: string, description: string) =>
      apply((draft) => ({ ...draft, name, description })),

    undo(): void {
      const { history } = store.getState();
      const previous = history.at(-1);
      if (previous) show(previous, history.slice(0, -1));
    },

    save: () => close(drafts.publish(store.getState().draft, source.saved)),
    discard: () => close(drafts.discard(source.id)),
  };
}

export type Editor = ReturnType<typeof createEditor>;
