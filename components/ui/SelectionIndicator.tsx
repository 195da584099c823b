import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { radii } from '@/src/theme';

interface SelectionIndicatorProps {
  isSelected: boolean;
  isOverVideo?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The check circle of a selectable tile or row, whose control carries `aria-checked`. */
export function SelectionIndicator({
  isSelected,
  isOverVideo = false,
  style,
}: SelectionIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.circle, isOverVideo && styles.overVideo, isSelected && styles.selected, style]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  overVideo: { borderColor: colors.onVideo, backgroundColor: colors.videoControl },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
