import { Column, Row } from '@ui/layout';
import { RoundButton } from '@ui/RoundButton';
import { Text } from '@ui/Text';

interface Props {
  label: string;
  /** In rising order. */
  steps: number[];
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function Stepper({ label, steps, value, valueText, onChange }: Props) {
  const lower = steps.findLast((step) => step < value) ?? value;
  const higher = steps.find((step) => step > value) ?? value;
  return (
    <Row>
      <RoundButton
        kind="outlined"
        icon="minus"
        label={`Decrease ${label}`}
        disabled={lower === value}
        onPress={() => onChange(lower)}
      />
      <Column fill>
        <Text variant="page" centred capped aria-live="polite">
          {valueText}
        </Text>
      </Column>
      <RoundButton
        kind="outlined"
        icon="plus"
        label={`Increase ${label}`}
        disabled={higher === value}
        onPress={() => onChange(higher)}
      />
    </Row>
  );
}
