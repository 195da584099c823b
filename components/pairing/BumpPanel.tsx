import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BumpIllustration } from '@/components/pairing/BumpIllustration';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing, type ColorName } from '@/src/theme';

const APPEARANCES = {
  locating: { icon: 'locate', color: 'textMuted' },
  connecting: { icon: 'sync', color: 'textMuted' },
  ready: { icon: 'location', color: 'success' },
  imprecise: { icon: 'warning', color: 'gold' },
  searching: { icon: 'radio', color: 'accent' },
  noMatch: { icon: 'refresh', color: 'gold' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

export type BumpPanelStatus = keyof typeof APPEARANCES;

export function BumpPanel({ status }: { status: BumpPanelStatus }): ReactElement {
  const { t } = useTranslation('friends');
  const { icon, color } = APPEARANCES[status];
  const instructions = status === 'noMatch' || status === 'imprecise' ? status : 'default';
  return (
    <View style={styles.panel}>
      <BumpIllustration isPulsing={status !== 'locating' && status !== 'connecting'} />
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {t(status === 'noMatch' ? 'bump.noMatchTitle' : 'bump.title')}
        </Text>
        <Text variant="bodyLarge" color="textMuted" align="center">
          {t(`bump.instructions.${instructions}`)}
        </Text>
        <Card hasPadding={false} style={styles.status}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="caption" color={color}>
            {t(`bump.status.${status}`)}
          </Text>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  text: { alignItems: 'center', gap: spacing.sm, maxWidth: 320 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
});
