import { between } from '@core/geo/position';
import type { RoadbookContent } from '@core/roadbook/roadbook';

import { place } from './terrain';

const waypoints = [
  place('Village square', 0, 0, {
    description: 'Leave by the lane beside the bakery.',
    comments: 'Last tap for 6 km.',
  }),
  place('Sawmill', 900, 250, { description: 'Keep the log yard on your right.' }),
  place('Old bridge', 1700, 150, {
    description: 'Cross the river, then take the gravel track uphill.',
    comments: 'The planks are slippery after rain.',
  }),
  place('Larch wood', 2500, 800, { description: 'At the fork, follow the yellow marks.' }),
  place('Herders’ hut', 2150, 1650, {
    description: 'Cheese for sale in summer.',
    comments: 'Close the gate.',
  }),
  place('Summit cairn', 1300, 2100, { description: 'The top of the loop.', elevationM: 1840 }),
  place('Black tarn', 550, 1500, { description: 'Go round by the north shore.' }),
  place('Chapel', -500, 1150, { description: 'The path drops steeply behind the chapel.' }),
  place('Station', -350, 250, { description: 'Trains leave on the hour.' }),
];

const POINTS_PER_LEG = 24;

/** A path that sways some 30 m either side of the legs. */
const path = waypoints.slice(1).flatMap((to, index) =>
  Array.from({ length: POINTS_PER_LEG + 1 }, (_, step) => {
    const share = step / POINTS_PER_LEG;
    const { lat, lon } = between(waypoints[index] ?? to, to, share);
    return {
      lat: lat + 0.00025 * Math.sin(share * 4 * Math.PI),
      lon: lon + 0.0003 * Math.sin(share * 2 * Math.PI),
    };
  }),
);

/** An invented walk. */
export const sampleRoadbook: RoadbookContent = {
  name: 'Larch Valley loop',
  description: 'Up through the woods to the cairn, and down past the tarn to the train.',
  waypoints,
  track: [path],
};
