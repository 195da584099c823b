import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { NoticeContent } from '@/components/ui/NoticeContent';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { dismissToast, toastStore, type ToastOptions } from '@/src/store/toastStore';
import { motion, radii, shadows, sizes, spacing } from '@/src/theme';

const SHORT_DURATION_MS = 2600;
const LONG_DURATION_MS = 7000;

const TONE_ICONS = {
  info: { name: 'information-circle', color: 'accent' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

/** Shows the toast of `showToast`. Mounted once, at the root, above the sheets. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, toastId } = useStore(toastStore);
  return (
    <View style={[styles.host, { top: insets.top + spacing.xxs }]}>
      {toast && <Toast key={toastId} {...toast} />}
    </View>
  );
}

function Toast({ title, message, tone = 'info', action }: ToastOptions): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useAnnouncement(message ? `${title}. ${message}` : title);
  useEffect(() => {
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(motion.normalMs)}
      exiting={FadeOutUp.duration(motion.normalMs)}
      style={styles.toast}
    >
      <Icon {...TONE_ICONS[tone]} style={styles.icon} />
      <NoticeContent
        title={title}
        message={message}
        action={action && { ...action, onPress: runAction }}
      />
      <IconButton
        icon="close"
        iconSize={18}
        color="textMuted"
        label={t('dismiss')}
        onPress={dismissToast}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    right: sizes.screenPadding,
    left: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  icon: { marginRight: spacing.md },
}));
