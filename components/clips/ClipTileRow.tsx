import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClipTile, type ClipTileProps } from '@/components/clips/ClipTile';
import { TileColumns } from '@/components/clips/TileColumns';
import { Banner } from '@/components/ui/Banner';
import { createStyles } from '@/components/ui/createStyles';
import { useClipPage, usePreloadedClipPages } from '@/src/hooks/clips/useClipPage';
import { radii, sizes } from '@/src/theme';
import type { TileRow } from '@/src/types/clipGrid';

export interface TileOptions extends Pick<ClipTileProps, 'onPress' | 'onLongPress' | 'onAddTags'> {
  /** When defined, the tiles are checkboxes. */
  selectedClipIds?: readonly string[];
}

export function ClipTileRow({
  row,
  selectedClipIds,
  ...tileProps
}: TileOptions & { row: TileRow }): ReactElement {
  const { t } = useTranslation(['clips', 'common']);
  const styles = useStyles();
  const { data: pageClips, isError, refetch } = useClipPage(row.page);
  usePreloadedClipPages(row.adjacentPages);

  function renderCell(columnIndex: number): ReactElement | null {
    if (columnIndex >= row.tileCount) return null;
    const clip = pageClips?.[row.startIndex + columnIndex];
    if (!clip) return <View style={styles.placeholder} />;
    return (
      <ClipTile
        {...tileProps}
        clip={clip}
        hasDate={row.page.source.kind !== 'session'}
        isSelected={selectedClipIds?.includes(clip.id)}
      />
    );
  }

  if (isError) {
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        title={t('pageError')}
        action={{ label: t('common:retry'), onPress: () => refetch() }}
        style={styles.error}
      />
    );
  }
  return <TileColumns renderCell={renderCell} />;
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: { flex: 1, borderRadius: radii.md, backgroundColor: colors.raised },
  error: { marginHorizontal: sizes.screenPadding, marginBottom: sizes.gridGap },
}));
