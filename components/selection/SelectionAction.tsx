import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing, type ColorName } from '@/src/theme';

export const SELECTION_ACTION_HEIGHT = 62;

interface SelectionActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function SelectionAction({
  icon,
  label,
  color,
  onPress,
}: SelectionActionProps): ReactElement {
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} color={color} />
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: SELECTION_ACTION_HEIGHT,
  },
});
