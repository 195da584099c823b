import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '@/components/ui/ThemeProvider';
import type { ColorName } from '@/src/theme';
import type { IconName } from '@/src/types/icons';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
