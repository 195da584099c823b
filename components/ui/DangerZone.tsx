import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';

interface DangerZoneProps {
  title: string;
  message: string;
  icon?: IconName;
  /** The confirmation field and the button. */
  children: ReactNode;
}

/** A red-bordered card for an action that cannot be undone. */
export function DangerZone({
  title,
  message,
  icon = 'warning',
  children,
}: DangerZoneProps): ReactElement {
  return (
    <Card tone="danger" style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone="danger" />
        <Text role="heading" variant="row" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textMuted">{message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
