import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SideBarButton } from '@/components/playback/SideBarButton';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { useClipSharing } from '@/src/hooks/sharing/useClipSharing';
import { showToast } from '@/src/store/toastStore';
import { opacities } from '@/src/theme';
import type { Clip } from '@/src/types/library';

export function ShareClipButton({ clip }: { clip: Clip }): ReactElement {
  const { t } = useTranslation('sharing');
  const { disabledReason, isPending, toggleSharing } = useClipSharing(clip);

  function handlePress(): void {
    // The button only looks disabled, so that a press can say why.
    if (disabledReason) return showToast({ title: disabledReason });
    playSelectionHaptic();
    toggleSharing();
  }

  return (
    <View style={(disabledReason !== null || isPending) && styles.dimmed}>
      <SideBarButton
        label={t(clip.shared ? 'shared' : 'share')}
        aria-label={t('share')}
        aria-busy={isPending}
        accessibilityHint={disabledReason ?? undefined}
        icon={clip.shared ? 'people' : 'people-outline'}
        isChecked={clip.shared}
        isHighlighted={clip.shared}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: opacities.disabled },
});
