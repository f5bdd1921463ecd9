import { router } from 'expo-router';

import type { DraftSummary } from '@core/roadbook/draft';
import { countText } from '@core/units/words';
import { LinkCard } from '@ui/ActionRow';
import { Column } from '@ui/layout';

/** Editors that were open when the app was killed. */
export function UnfinishedWork({ drafts }: { drafts: DraftSummary[] }) {
  return (
    <Column gap="s">
      {drafts.map(({ id, name, waypointCount }) => (
        <LinkCard
          key={id}
          icon="pencil-outline"
          label="Continue editing"
          detail={`${name} · ${countText(waypointCount, 'waypoint')} · not saved yet`}
          onPress={() => router.push(`/editor/${id}`)}
        />
      ))}
    </Column>
  );
}
