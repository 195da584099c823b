import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { radii, sizes } from '@/src/theme';

interface InputFrameProps extends ViewProps {
  isFocused?: boolean;
  isInvalid?: boolean;
}

export function InputFrame({
  isFocused,
  isInvalid,
  style,
  ...viewProps
}: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
