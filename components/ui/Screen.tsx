import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/components/ui/createStyles';
import { ScreenFooter } from '@/components/ui/ScreenFooter';

export interface ScreenProps {
  header?: ReactNode;
  /** Buttons pinned below the content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Clears the safe areas. The content neither scrolls nor has padding, which suits a list. */
export function Screen({ header, footer, contentStyle, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      <View style={[styles.content, contentStyle]}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
