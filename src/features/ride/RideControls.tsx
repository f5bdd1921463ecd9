import { router } from 'expo-router';

import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import type { RowAction } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { Row } from '@ui/layout';
import { Menu } from '@ui/Menu';
import { RoundButton } from '@ui/RoundButton';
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

export function RideControls({ isPaused, action }: { isPaused: boolean; action: Action }) {
  const { pause, resume, stop } = useApp().ride;
  const menu = useSheet();
  return (
    <Row gap="s">
      <RoundButton kind="outlined" size="ride" icon="menu" label="Ride menu" onPress={menu.open} />
      <Button
        fill
        kind="filled"
        size="ride"
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() =>
          isPaused ? action.run('Not resumed.', resume) : action.run('Not paused.', pause)
        }
      />
      <StopButton onStop={() => action.run('Not stopped.', stop)} />
      <Menu {...menu.props} title="Ride menu" actions={WAYS_OUT} />
    </Row>
  );
}
