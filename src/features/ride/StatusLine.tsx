import { StyleSheet } from 'react-native';

import { elapsedMs } from '@core/ride/ride';
import { durationMeasure } from '@core/units/measures';
import { accuracyText, measureText } from '@core/units/words';
import { Banner, BANNER_HEIGHT } from '@ui/Banner';
import { Icon } from '@ui/Icon';
import { Row } from '@ui/layout';
import { Text } from '@ui/Text';
import { space } from '@ui/theme/tokens';

import { useBanner, type Situation } from './useBanner';

/** As high as the banner that takes it over, so that nothing below it jumps. */
export function StatusLine(situation: Situation) {
  const { ride, fix, units } = situation.instruments;
  const banner = useBanner(situation);
  if (banner) return <Banner {...banner} />;

  return (
    <Row gap="s" style={styles.line}>
      <Icon name="crosshairs-gps" tone="reached" />
      <Text variant="strong" capped style={styles.wide}>
        {`GPS ${accuracyText(fix?.accuracyM ?? null, units)}`}
      </Text>
      <Icon name="timer-outline" tone="textSoft" />
      <Text variant="strong" capped>
        {measureText(durationMeasure(elapsedMs(ride, situation.now)))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: BANNER_HEIGHT, paddingHorizontal: space.s },
  wide: { flex: 1 },
});
