import { useStore } from 'zustand';

import { Text } from '@ui/Text';

import type { Instruments } from './instruments';

const NOTES = {
  course: 'Up is your direction of travel',
  compass: 'Compass · true north',
  magnetic: 'Compass · magnetic north',
  none: 'No compass · north is up',
};

/** Says what the top of the dial means. */
export function HeadingNote({
  heading,
  isCompassOn,
}: Pick<Instruments, 'heading' | 'isCompassOn'>) {
  const source = useStore(heading, (current) => current.source);
  const isSure = source === 'course' || source === 'compass';
  return (
    <Text
      variant={isSure ? 'caption' : 'tag'}
      tone={isSure ? 'textSoft' : 'caution'}
      centred
      capped
    >
      {source === 'none' && !isCompassOn ? 'North is up' : NOTES[source]}
    </Text>
  );
}
