import { router } from 'expo-router';

import type { Ride } from '@core/ride/ride';
import type { DisplayMode } from '@core/settings';
import { useApp, useSettings } from '@state/context';
import type { Action } from '@state/useAction';
import type { RowAction } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { DISPLAY_MODES } from '@ui/displayModes';
import { Column, Row } from '@ui/layout';
import { Menu } from '@ui/Menu';
import { RoundButton } from '@ui/RoundButton';
import { pagePadding } from '@ui/Screen';
import { Segments } from '@ui/Segments';
import { useSheet } from '@ui/useSheet';

import { StopButton } from './StopButton';

const WAYS_OUT: RowAction[] = [
  { icon: 'cog-outline', label: 'Settings', onPress: () => router.push('/settings') },
  {
    icon: 'format-list-bulleted',
    label: 'Roadbooks',
    detail: 'The ride carries on',
    onPress: () => router.dismissTo('/'),
  },
];

export function RideControls({ ride, action }: { ride: Ride; action: Action }) {
  const app = useApp();
  const { pause, resume, stop, confirmReached } = app.ride;
  const settings = useSettings();
  const menu = useSheet();

  const pausing =
    ride.state === 'paused'
      ? ({
          icon: 'play',
          label: 'Resume',
          onPress: () => action.run('Not resumed.', resume),
        } as const)
      : ({
          icon: 'pause',
          label: 'Pause',
          onPress: () => action.run('Not paused.', pause),
        } as const);

  const confirm = () => action.run('Not marked.', () => confirmReached(ride.activeWaypointSeq));
  const setDisplay = (display: DisplayMode) =>
    action.run('Not changed.', () => app.settings.change({ display }));

  return (
    <Row gap="s">
      <RoundButton kind="outlined" size="ride" icon="menu" label="Ride menu" onPress={menu.open} />
      {ride.confirmsEachPoint && ride.state === 'active' ? (
        <>
          <RoundButton kind="outlined" size="ride" {...pausing} />
          <Button
            fill
            kind="filled"
            size="ride"
            label="Reached"
            guardKey={ride.activeWaypointSeq}
            onPress={confirm}
          />
        </>
      ) : (
        <Button fill kind="filled" size="ride" {...pausing} />
      )}
      <StopButton onStop={() => action.run('Not stopped.', stop)} />
      <Menu {...menu.props} title="Ride menu" actions={WAYS_OUT}>
        <Column style={pagePadding}>
          <Segments
            label="Colours"
            segments={DISPLAY_MODES}
            value={settings.display}
            onChange={setDisplay}
          />
        </Column>
      </Menu>
    </Row>
  );
}
