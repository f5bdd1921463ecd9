import { useMemo, useState } from 'react';

import type { Pack, PackChoice } from '@core/tiles/pack';
import { estimatePack, firstOffer } from '@core/tiles/plan';
import { bytesText, countText } from '@core/units/words';
import { useApp } from '@state/context';
import { linesOf, type Route } from '@state/route';
import type { Action } from '@state/useAction';
import { useStored } from '@state/useStored';
import { Button } from '@ui/Button';
import { Row } from '@ui/layout';
import { Loaded } from '@ui/Message';
import { Notice } from '@ui/Notice';
import { LabelledSegments, type Segment } from '@ui/Segments';
import { Text } from '@ui/Text';

const SHAPES: Segment<PackChoice['shape']>[] = [
  { value: 'corridor', label: 'Along the route' },
  { value: 'box', label: 'Whole area' },
];

const TOP_ZOOMS: Segment<number>[] = [
  { value: 10, label: 'Towns' },
  { value: 12, label: 'Roads' },
  { value: 14, label: 'Lanes' },
  { value: 16, label: 'Paths' },
];

interface Props {
  roadbookId: string;
  /** The pack to update, if there is one. */
  pack: Pack | undefined;
  isAlone: boolean;
  action: Action;
}

/** What a download would cost, before it starts. */
export function Offer(props: Props) {
  const stored = useStored(useApp().library.readRoute, props.roadbookId);
  return <Loaded data={stored}>{(route) => <RouteOffer {...props} route={route} />}</Loaded>;
}

function RouteOffer({ roadbookId, pack, route, isAlone, action }: Props & { route: Route }) {
  const { packs, services } = useApp();
  const [choice, setChoice] = useState<PackChoice>(() => pack ?? firstOffer(linesOf(route)));
  const [showsChoices, setShowsChoices] = useState(isAlone);
  const { size, refusal } = useMemo(() => {
    const freeBytes = services.tileStore.freeBytes();
    // The tiles that a pack has already need no more room.
    const roomBytes = freeBytes === null ? null : freeBytes + (pack?.bytes ?? 0);
    return estimatePack(linesOf(route), choice, roomBytes);
  }, [route, choice, services, pack]);

  const download = () =>
    action.run('The download did not start.', () => packs.download(roadbookId, choice));

  return (
    <>
      {showsChoices && (
        <>
          <LabelledSegments
            label="Cover"
            segments={SHAPES}
            value={choice.shape}
            onChange={(shape) => setChoice({ ...choice, shape })}
          />
          <LabelledSegments
            label={`Detail, up to zoom ${choice.maxZoom}`}
            segments={TOP_ZOOMS}
            value={choice.maxZoom}
            onChange={(maxZoom) => setChoice({ ...choice, maxZoom })}
          />
        </>
      )}
      {size && (
        <Text variant="strong" aria-live="polite">
          {`${countText(size.tileCount, 'tile')}${pack ? ' in all' : ''} · about ${bytesText(size.bytes)}`}
        </Text>
      )}
      {refusal && (
        <Notice
          tone="caution"
          text={`${refusal} Choose less ${choice.shape === 'box' ? 'cover or less detail' : 'detail'}.`}
        />
      )}
      <Row gap="m">
        {!showsChoices && (
          <Button fill size="target" label="Options" onPress={() => setShowsChoices(true)} />
        )}
        <Button
          fill
          kind={isAlone ? 'filled' : 'outlined'}
          size={isAlone ? 'main' : 'target'}
          label={pack ? 'Update' : 'Download'}
          disabled={refusal !== null}
          onPress={download}
        />
      </Row>
    </>
  );
}
