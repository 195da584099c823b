import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthStatusHost } from '@/components/auth/AuthStatusHost';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';
import type { TabParamList } from '@/src/types/navigation';

const TAB_ICONS = {
  Home: 'home',
  Library: 'film',
  Search: 'search',
  Collections: 'albums',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();

  function selectTab(route: Route<string>): void {
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View>
      <AuthStatusHost />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          const icon = TAB_ICONS[name];
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(name)}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => selectTab(route)}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={25} color={color} />
              <Text
                variant="micro"
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(name)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
}));
