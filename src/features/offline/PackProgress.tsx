import type { Roadbook } from '@core/roadbook/roadbook';
import { isDownloading, isOutdated, packStatusText, type Pack } from '@core/tiles/pack';
import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import { Bar } from '@ui/Bar';
import { Button } from '@ui/Button';
import { Confirm } from '@ui/Confirm';
import { Icon } from '@ui/Icon';
import { Column, Row } from '@ui/layout';
import { Notice } from '@ui/Notice';
import { Text } from '@ui/Text';
import { useSheet } from '@ui/useSheet';

interface Props {
  pack: Pack;
  roadbook: Roadbook;
  isAlone: boolean;
  action: Action;
}

export function PackProgress({ pack, roadbook, isAlone, action }: Props) {
  const { packs } = useApp();
  const deletion = useSheet();
  const isBusy = isDownloading(pack);
  const isCurrent = !isOutdated(pack, roadbook);

  const retry = () =>
    action.run('The download did not start.', () => packs.download(roadbook.id, pack));
  const cancel = () => action.run('The download was not cancelled.', () => packs.cancel(pack));
  const remove = () => action.run('The map was not deleted.', () => packs.remove(roadbook.id));

  return (
    <>
      <Column gap="s">
        <Row gap="s">
          {pack.state === 'ready' && isCurrent && <Icon name="check-circle" tone="reached" />}
          <Column fill>
            <Text variant="strong">{packStatusText(pack, roadbook)}</Text>
          </Column>
        </Row>
        {pack.state !== 'ready' && <Bar share={pack.progress} />}
      </Column>
      {pack.failure && <Notice tone="caution" text={pack.failure} />}
      <Row gap="m">
        <Button
          fill
          size="target"
          label={isBusy ? 'Cancel' : 'Delete'}
          onPress={isBusy ? cancel : deletion.open}
        />
        {pack.failure && isCurrent && (
          <Button
            fill
            kind={isAlone ? 'filled' : 'outlined'}
            size="target"
            label="Retry"
            onPress={retry}
          />
        )}
      </Row>
      <Confirm
        {...deletion.props}
        destructive
        title="Delete this offline map?"
        text="The roadbook stays, but its map will need a network."
        confirmLabel="Delete map"
        onConfirm={remove}
      />
    </>
  );
}
