import type { Roadbook } from '@core/roadbook/roadbook';
import { isDownloading, isOutdated, NO_MAP_SOURCE } from '@core/tiles/pack';
import { useApp } from '@state/context';
import { usePack } from '@state/packs/usePack';
import { useAction } from '@state/useAction';
import { Card, Column, Row } from '@ui/layout';
import { Notice } from '@ui/Notice';
import { RouteSketch } from '@ui/RouteSketch';
import { Text } from '@ui/Text';
import { touch } from '@ui/theme/tokens';

import { Offer } from './Offer';
import { PackProgress } from './PackProgress';

interface Props {
  roadbook: Roadbook;
  /** The only card on its screen, so there is room for every choice. */
  isAlone?: boolean;
}

export function PackCard({ roadbook, isAlone = false }: Props) {
  const { tileSource } = useApp().services;
  const pack = usePack(roadbook.id);
  const action = useAction();
  const needsTiles = !pack || (isOutdated(pack, roadbook) && !isDownloading(pack));
  return (
    <Card gap="gutter">
      <Row gap="m">
        <RouteSketch sketch={roadbook.sketch} height={touch.main} />
        <Column fill>
          <Text variant="title" numberOfLines={2}>
            {roadbook.name}
          </Text>
        </Column>
      </Row>
      {pack && <PackProgress pack={pack} roadbook={roadbook} isAlone={isAlone} action={action} />}
      {needsTiles && tileSource && (
        <Offer roadbookId={roadbook.id} pack={pack} isAlone={isAlone} action={action} />
      )}
      {needsTiles && !tileSource && <Notice tone="textSoft" text={NO_MAP_SOURCE} />}
      {action.error && <Notice tone="danger" text={action.error} />}
    </Card>
  );
}
