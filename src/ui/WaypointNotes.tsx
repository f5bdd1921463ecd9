import type { Place } from '@core/roadbook/roadbook';

import { Column } from './layout';
import { Text } from './Text';

/** A waypoint's description and comments, in full. */
export function WaypointNotes({ place: { description, comments } }: { place: Place }) {
  if (description === '' && comments === '')
    return <Text tone="textSoft">No notes for this waypoint.</Text>;
  return (
    <>
      {description !== '' && <Text>{description}</Text>}
      {comments !== '' && comments !== description && (
        <Column>
          <Text variant="label" tone="textSoft">
            Comments
          </Text>
          <Text>{comments}</Text>
        </Column>
      )}
    </>
  );
}
