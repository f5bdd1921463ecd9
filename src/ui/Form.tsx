import { useState, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from './RoundButton';
import { Footer, pagePadding } from './Screen';
import { space } from './theme/tokens';

interface Props {
  error: string | null;
  buttons: ReactNode;
  children: ReactNode;
}

/** Fields that scroll clear of the keyboard, over buttons that ride on top of it. */
export function Form({ error, buttons, children }: Props) {
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={pagePadding}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: useSafeAreaInsets().bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer error={error}>
          {isTyping && (
            <RoundButton
              kind="outlined"
              size="main"
              icon="keyboard-close"
              label="Close the keyboard"
              onPress={() => void KeyboardController.dismiss()}
            />
          )}
          {buttons}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}
