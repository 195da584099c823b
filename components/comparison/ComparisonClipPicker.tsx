import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClipPicker } from '@/components/clips/ClipPicker';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Screen } from '@/components/ui/Screen';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { showToast } from '@/src/store/toastStore';
import type { Clip } from '@/src/types/library';

interface ComparisonClipPickerProps {
  replacedClip?: Clip | null;
  otherClip?: Clip | null;
  onSelect: (clipId: string) => void;
  onClose: () => void;
}

/** Covers the comparison instead of replacing it, so that cancelling keeps the alignment. */
export function ComparisonClipPicker({
  replacedClip,
  otherClip,
  onSelect,
  onClose,
}: ComparisonClipPickerProps): ReactElement {
  const { t } = useTranslation('player');
  useBackHandler(true, onClose);

  function selectClip(clip: Clip): void {
    if (clip.id === otherClip?.id) return showToast({ title: t('comparison.sameClip') });
    onSelect(clip.id);
    onClose();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen header={<NavigationHeader title={t('comparison.chooseClip')} onBack={onClose} />}>
        <ClipPicker
          selectedClipIds={replacedClip ? [replacedClip.id] : []}
          initialTagId={replacedClip ? otherClip?.tags[0]?.id : undefined}
          onToggleClip={selectClip}
        />
      </Screen>
    </View>
  );
}
