import { reportsMovement } from '@core/ride/fix';
import { distanceMeasure } from '@core/units/measures';
import { directionText } from '@core/units/words';
import { Column } from '@ui/layout';
import { Reading, ReadingRow } from '@ui/Reading';

import { Arrow } from './Arrow';
import { Dial, Pointer } from './Dial';
import { HeadingNote } from './HeadingNote';
import type { Instruments } from './instruments';
import { Rose } from './Rose';

function trueDirection(deg: number | null) {
  return { value: directionText(deg), unit: deg === null ? '' : 'true' };
}

export function NavigationModule({
  guidance,
  freshFix,
  heading,
  isCompassOn,
  units,
  isShort,
}: Instruments) {
  const size = isShort ? 'title' : 'reading';
  // At rest the receiver's course is noise.
  const courseDeg = freshFix && reportsMovement(freshFix) ? freshFix.courseDeg : null;
  return (
    <Column fill gap="xs" style={{ justifyContent: 'space-evenly' }}>
      <Dial>
        <Pointer heading={heading} towardsDeg={0}>
          <Rose />
        </Pointer>
        {guidance.bearingDeg !== null && (
          <Pointer heading={heading} towardsDeg={guidance.bearingDeg}>
            <Arrow reach={60} />
          </Pointer>
        )}
      </Dial>
      <HeadingNote heading={heading} isCompassOn={isCompassOn} />
      <Reading
        size="hero"
        label="To waypoint"
        measure={distanceMeasure(guidance.toWaypointM, units)}
      />
      <ReadingRow>
        <Reading size={size} label="Course" measure={trueDirection(courseDeg)} />
        <Reading size={size} label="Bearing" measure={trueDirection(guidance.bearingDeg)} />
      </ReadingRow>
    </Column>
  );
}
