import { useMemo } from 'react';

import { sketchOf } from '@core/geo/sketch';
import type { RoadbookContent } from '@core/roadbook/roadbook';
import { RouteSketch } from '@ui/RouteSketch';

interface Props {
  content: RoadbookContent;
  height: number;
  wide?: boolean;
}

export function ContentSketch({ content, ...size }: Props) {
  const sketch = useMemo(() => sketchOf(content.waypoints, content.track), [content]);
  return <RouteSketch sketch={sketch} {...size} />;
}
