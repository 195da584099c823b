import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { NoticeContent } from '@/components/ui/NoticeContent';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { applyOpacity, radii, spacing, tones } from '@/src/theme';

/** Red text on a red tint is below 4.5:1, so the danger action is white. */
const ACTION_COLORS = {
  accent: 'accent',
  gold: 'gold',
  success: 'success',
  danger: 'text',
  neutral: 'accent',
} as const;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof ACTION_COLORS;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  style,
}: BannerProps): ReactElement {
  const { foreground, border } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? title : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert ? undefined : 'polite'}
      style={[
        styles.banner,
        { backgroundColor: applyOpacity(foreground, 0.1), borderColor: border },
        style,
      ]}
    >
      <Icon name={icon} style={{ color: foreground }} />
      <NoticeContent
        title={title}
        message={message}
        action={action && { ...action, color: ACTION_COLORS[tone] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
});
