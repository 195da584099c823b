import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { applyOpacity, radii, spacing, tones, type ToneName } from '@/src/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: ToneName;
  /** A smaller layout, for a sheet or one section of a screen. */
  isCompact?: boolean;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Grows to fill its parent, which must scroll if the content can overflow. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const ringStyle = {
    padding: isCompact ? 10 : 20,
    backgroundColor: applyOpacity(tones[tone].foreground, 0.05),
  };
  return (
    <View style={styles.container}>
      <View style={[styles.ring, ringStyle]}>
        <IconTile icon={icon} tone={tone} shape="circle" size={isCompact ? 60 : 108} />
      </View>
      <Text role="heading" variant={isCompact ? 'section' : 'heading'} align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="bodyLarge" color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  ring: { marginBottom: spacing.md, borderRadius: radii.full },
  message: { maxWidth: 326, fontSize: 15 },
  actions: { width: '100%', maxWidth: 326, gap: spacing.md, marginTop: spacing.lg },
});
