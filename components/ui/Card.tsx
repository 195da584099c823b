import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { radii, spacing, tones, type ToneName } from '@/src/theme';

interface CardProps extends ViewProps {
  hasPadding?: boolean;
  /** Colors the border. */
  tone?: ToneName;
}

export function Card({ hasPadding = true, tone, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        hasPadding && styles.padded,
        tone && { borderColor: tones[tone].border },
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg },
}));
