import { format } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/clips/Thumbnail';
import { ThumbnailCaption } from '@/components/clips/ThumbnailCaption';
import { createStyles } from '@/components/ui/createStyles';
import { Pressable } from '@/components/ui/Pressable';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import type { ListedAsset } from '@/src/services/import/assetDays';
import { radii, spacing } from '@/src/theme';
import { formatDuration } from '@/src/utils/formatDuration';
import { joinDetails } from '@/src/utils/formatList';

interface AssetTileProps {
  asset: ListedAsset;
  isSelected: boolean;
  onSelect: (assetIds: string[], isSelected: boolean) => void;
}

export const AssetTile = memo(function AssetTile({
  asset,
  isSelected,
  onSelect,
}: AssetTileProps): ReactElement {
  const { t } = useTranslation('import');
  const styles = useStyles();
  const caption = asset.isImported ? t('browse.inLibrary') : formatDuration(asset.durationSec);
  const recordingTime = asset.recordedAtMs !== null && format(asset.recordedAtMs, 'd MMMM HH:mm');

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinDetails([t('browse.video'), recordingTime, caption])}
      isDisabled={asset.isImported}
      onPress={() => onSelect([asset.id], !isSelected)}
      style={styles.tile}
    >
      <Thumbnail uri={asset.previewUri} style={StyleSheet.absoluteFill}>
        {asset.isImported && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
        <ThumbnailCaption overline={caption} style={styles.caption} />
      </Thumbnail>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedOutline]} />}
      {!asset.isImported && (
        <SelectionIndicator isSelected={isSelected} isOverVideo style={styles.indicator} />
      )}
    </Pressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  // The scrim dims an imported video. The disabled opacity would dim its caption too.
  tile: { flex: 1, opacity: 1 },
  scrim: { backgroundColor: colors.videoScrim },
  caption: { paddingTop: spacing.md },
  selectedOutline: { borderRadius: radii.md, borderWidth: 2.5, borderColor: colors.accent },
  indicator: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
