import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { ACCURACY_CHOICES_M, AUTO_SWITCH_STEPS_M, type Settings, type Units } from '@core/settings';
import { speedMeasure } from '@core/units/measures';
import { distanceText, measureText, shortText } from '@core/units/words';
import { useApp, useSettings } from '@state/context';
import { useAction } from '@state/useAction';
import { LinkCard } from '@ui/ActionRow';
import { DISPLAY_MODES } from '@ui/displayModes';
import { Column, Rule } from '@ui/layout';
import { Notice } from '@ui/Notice';
import { Header, pagePadding, Screen } from '@ui/Screen';
import { Segments, type Segment } from '@ui/Segments';
import { Toggle } from '@ui/Toggle';

import { Group, Setting } from './rows';
import { Stepper } from './Stepper';

const UNITS: Segment<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
  { value: 'nautical', label: 'Nautical' },
];

function exampleIn(units: Units): string {
  const speed = measureText(speedMeasure(5, units));
  return `${distanceText(120, units)} · ${distanceText(48_200, units)} · ${speed}`;
}

export function SettingsScreen() {
  const app = useApp();
  const settings = useSettings();
  const isAlwaysRefused = useStore(app.access.store, ({ background }) => background === 'denied');
  const action = useAction();
  const lengthText = (metres: number) => shortText(metres, settings.units);

  const change = (changes: Partial<Settings>) =>
    action.run('The setting was not changed.', () => app.settings.change(changes));

  return (
    <Screen>
      <Header title="Settings" onBack={router.back} />
      {action.error && (
        <Column style={pagePadding}>
          <Notice tone="danger" text={action.error} />
        </Column>
      )}
      <ScrollView contentContainerStyle={pagePadding}>
        <Group title="Display">
          <Setting label="Units" detail={exampleIn(settings.units)}>
            <Segments
              label="Units"
              segments={UNITS}
              value={settings.units}
              onChange={(units) => change({ units })}
            />
          </Setting>
          <Rule />
          <Setting label="Colours" detail="Standard follows the phone’s light or dark mode.">
            <Segments
              label="Colours"
              segments={DISPLAY_MODES}
              value={settings.display}
              onChange={(display) => change({ display })}
            />
          </Setting>
        </Group>

        <Group title="Guidance">
          <Setting
            label="Required accuracy"
            detail="A weaker fix adds no distance and reaches no waypoint."
          >
            <Segments
              label="Required accuracy"
              segments={ACCURACY_CHOICES_M.map((value) => ({ value, label: lengthText(value) }))}
              value={settings.requiredAccuracyM}
              onChange={(requiredAccuracyM) => change({ requiredAccuracyM })}
            />
          </Setting>
          <Rule />
          <Setting
            label="Auto-switch distance"
            detail="This close, a waypoint is reached and the next takes over."
          >
            <Stepper
              label="auto-switch distance"
              steps={AUTO_SWITCH_STEPS_M}
              value={settings.autoSwitchM}
              valueText={lengthText(settings.autoSwitchM)}
              onChange={(autoSwitchM) => change({ autoSwitchM })}
            />
          </Setting>
          <Rule />
          <Toggle
            label="Cues"
            detail="At a waypoint or off the track: a vibration on screen, and a notification with sound in your pocket."
            value={settings.cues}
            onChange={(cues) => change({ cues })}
          />
        </Group>

        <Group title="Battery">
          <Toggle
            label="Energy saver"
            detail="Asks for a position every 10 seconds, not every second."
            value={settings.energySaver}
            onChange={(energySaver) => change({ energySaver })}
          />
          <Rule />
          <Toggle
            label="Background navigation"
            detail="Keeps the ride going with the screen off or in another app."
            value={settings.backgroundNav}
            onChange={(backgroundNav) => change({ backgroundNav })}
          />
          <Notice tone="caution" text="GPS in the background can drain the battery heavily." />
          {settings.backgroundNav && isAlwaysRefused && (
            <LinkCard
              icon="map-marker-off-outline"
              label="Allow location “always”"
              detail="Until then, a ride pauses when you leave the app"
              onPress={app.services.location.openSystemSettings}
            />
          )}
        </Group>
        <LinkCard
          icon="map-outline"
          label="Offline maps"
          detail="Download, update or delete"
          onPress={() => router.push('/offline-maps')}
        />
      </ScrollView>
    </Screen>
  );
}
