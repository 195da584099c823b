import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SideBarButton } from '@/components/playback/SideBarButton';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useTheme } from '@/components/ui/ThemeProvider';
import { useClipSharing } from '@/src/hooks/sharing/useClipSharing';
import { showToast } from '@/src/store/toastStore';
import { opacities } from '@/src/theme';
import type { Clip } from '@/src/types/library';

export function ShareClipButton({ clip }: { clip: Clip }): ReactElement {
  const { t } = useTranslation('sharing');
  const { disabledReason, isPending, toggleSharing } = useClipSharing(clip);
  const { colors } = useTheme();
  const icon = clip.shared ? 'people' : 'people-outline';

  function handlePress(): void {
    // The button only looks disabled, so that a press can say why.
    if (disabledReason) return showToast({ title: disabledReason });
    playSelectionHaptic();
    toggleSharing();
  }

  return (
    <View style={disabledReason !== null && styles.dimmed}>
      <SideBarButton
        label={t(clip.shared ? 'shared' : 'share')}
        aria-label={t('share')}
        aria-busy={isPending}
        accessibilityHint={disabledReason ?? undefined}
        icon={isPending ? undefined : icon}
        isChecked={clip.shared}
        isHighlighted={clip.shared && !isPending}
        onPress={handlePress}
      >
        {isPending && <ActivityIndicator aria-hidden color={colors.onVideo} />}
      </SideBarButton>
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: opacities.disabled },
});
