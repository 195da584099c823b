import type { ReactElement } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { scrollContentStyle } from '@/components/ui/ScrollScreen';
import { useLayoutHeight } from '@/components/ui/useLayoutHeight';

/** Space below the caret for the rest of the field and its error message. */
const CARET_CLEARANCE = 56;

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, contentStyle, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[scrollContentStyle, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={handleFooterLayout}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
