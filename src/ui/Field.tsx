import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Column } from './layout';
import { Text } from './Text';
import { isDarkLook } from './theme/palettes';
import { useColors, useLook } from './theme/Theme';
import { touch } from './theme/tokens';

interface Props extends Pick<
  TextInputProps,
  'multiline' | 'keyboardType' | 'readOnly' | 'autoCorrect' | 'selectTextOnFocus'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

export function Field({ label, error, ...input }: Props) {
  const minHeight = input.multiline ? 1.5 * touch.main : touch.main;
  return (
    <Column gap="xs">
      <Text variant="label" tone="textSoft" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={error !== undefined}
        keyboardAppearance={isDarkLook(useLook()) ? 'dark' : 'light'}
        returnKeyType={input.multiline ? 'default' : 'done'}
        style={{ backgroundColor: useColors().card, minHeight }}
        {...input}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" tone="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}
