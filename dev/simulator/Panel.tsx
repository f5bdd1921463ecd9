import { router } from 'expo-router';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';

import type { StandIns } from '@dev/standIns/standIns';
import type { App } from '@state/app';
import { Button } from '@ui/Button';
import { pagePadding } from '@ui/Screen';
import { LabelledSegments } from '@ui/Segments';
import { Sheet } from '@ui/Sheet';
import { PALETTES } from '@ui/theme/palettes';
import { useSheet } from '@ui/useSheet';

import { resetToFreshInstall } from './devData';
import type { Traveller } from './traveller';

const INSETS = { top: 0, right: 0, bottom: 24, left: 0 };

interface Props {
  app: App;
  standIns: StandIns;
  traveller: Traveller;
}

/** A tab on the screen's right edge, which unfolds into the simulator's controls. */
export function Panel({ app, standIns: { conditions }, traveller }: Props) {
  const sheet = useSheet();

  async function reset(): Promise<void> {
    router.dismissTo('/');
    await resetToFreshInstall(app);
  }

  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Pressable
        role="button"
        aria-label="Simulator"
        hitSlop={12}
        style={styles.tab}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title="Simulator">
        <ScrollView contentContainerStyle={pagePadding}>
          <Knob
            label="Speed"
            store={traveller}
            field="speedMs"
            values={{ Still: 0, Walk: 1.4, Bike: 6, Car: 25 }}
          />
          <Knob
            label="Accuracy"
            store={traveller}
            field="accuracyM"
            values={{ '±5 m': 5, '±20 m': 20, '±40 m': 40, '±150 m': 150 }}
          />
          <Knob
            label="Clock"
            store={traveller}
            field="clockRate"
            values={{ '1×': 1, '10×': 10, '100×': 100 }}
          />
          <Knob
            label="Location"
            store={conditions}
            field="foreground"
            values={{
              On: 'granted',
              Ask: 'unasked',
              Denied: 'denied',
              Rough: 'approximate',
              Off: 'servicesOff',
            }}
          />
          <Knob
            label="Always"
            store={conditions}
            field="background"
            values={{ Allowed: 'granted', Unasked: 'unasked', Refused: 'denied' }}
          />
          <Knob
            label="App"
            store={conditions}
            field="isInBackground"
            values={{ 'On screen': false, 'In background': true }}
          />
          <Knob
            label="Network"
            store={conditions}
            field="network"
            values={{ Online: 'online', Slow: 'slow', Offline: 'offline' }}
          />
          <Knob
            label="Map server"
            store={conditions}
            field="tilesLeft"
            values={{ 'No limit': Infinity, 'Fails after 100': 100 }}
          />
          <Button label="Reset to a fresh install" onPress={reset} />
        </ScrollView>
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

interface KnobProps<State, Field extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Field;
  values: Record<string, State[Field]>;
}

function Knob<State, Field extends keyof State>({
  label,
  store,
  field,
  values,
}: KnobProps<State, Field>) {
  return (
    <LabelledSegments
      label={label}
      segments={Object.entries(values).map(([name, value]) => ({ label: name, value }))}
      value={useStore(store, (state) => state[field])}
      onChange={(value) => store.setState((state) => ({ ...state, [field]: value }))}
    />
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 10,
    height: 56,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: PALETTES.light.border,
  },
});
