import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useSaveToPhotos } from '@/src/hooks/backup/useSaveToPhotos';
import { useRemoveClips } from '@/src/hooks/clips/useRemoveClips';
import { useClipFlags } from '@/src/hooks/player/useClipFlags';
import { useUnits } from '@/src/hooks/useAccountProfile';
import type { Clip } from '@/src/types/library';
import { getUnavailableReason } from '@/src/utils/clipStatus';
import { formatSessionDate } from '@/src/utils/formatDate';
import { formatTagNames, joinDetails } from '@/src/utils/formatList';
import { formatLoad } from '@/src/utils/formatLoad';

interface ClipMenuSheetProps {
  clip: Clip;
  isOpen: boolean;
  onClose: () => void;
  onClipRemoved?: () => void;
}

export function ClipMenuSheet({
  clip,
  isOpen,
  onClose,
  onClipRemoved,
}: ClipMenuSheetProps): ReactElement {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const units = useUnits();
  const { setLiked } = useClipFlags();
  const removeClips = useRemoveClips();
  const { canSave, isSaving, saveClip } = useSaveToPhotos(clip);
  const hasVideo = getUnavailableReason(clip) === null;

  async function removeClip(): Promise<void> {
    if (await removeClips([clip.id])) onClipRemoved?.();
  }

  const actions = compact<SheetAction | false>([
    {
      label: t('menu.trim'),
      description: t(hasVideo ? 'menu.trimDescription' : 'menu.needsVideo'),
      icon: 'cut',
      isDisabled: !hasVideo,
      onPress: () => navigation.navigate('Trim', { clipId: clip.id }),
    },
    {
      label: t('menu.compare'),
      description: t(hasVideo ? 'menu.compareDescription' : 'menu.needsVideo'),
      icon: 'git-compare',
      isDisabled: !hasVideo,
      onPress: () => navigation.navigate('Comparison', { clipId: clip.id }),
    },
    canSave && {
      label: t('menu.saveToPhotos'),
      description: t('menu.saveToPhotosDescription'),
      icon: 'download',
      isDisabled: isSaving,
      onPress: saveClip,
    },
    clip.liked && {
      label: t('menu.removeLike'),
      icon: 'heart-dislike',
      onPress: () => setLiked(clip, false),
    },
    { label: t('menu.removeClip'), icon: 'trash', isDestructive: true, onPress: removeClip },
  ]);

  return (
    <ActionSheet
      title={formatTagNames(clip.tags) || t('menu.untaggedTitle')}
      subtitle={joinDetails([formatLoad(clip, units), formatSessionDate(clip.sessionDate)])}
      actions={actions}
      isOpen={isOpen}
      onClose={onClose}
    />
  );
}
