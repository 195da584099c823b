import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT_RATIO } from '@/components/clips/ClipTile';
import { sizes } from '@/src/theme';
import { GRID_COLUMN_COUNT } from '@/src/utils/clipGridRows';

interface TileColumnsProps {
  aspectRatio?: number;
  renderCell: (columnIndex: number) => ReactNode;
}

/** One grid row of equal cells, which keep their size when `renderCell` returns nothing. */
export function TileColumns({
  aspectRatio = TILE_ASPECT_RATIO,
  renderCell,
}: TileColumnsProps): ReactElement {
  return (
    <View style={styles.row}>
      {range(GRID_COLUMN_COUNT).map((columnIndex) => (
        <View key={columnIndex} style={[styles.cell, { aspectRatio }]}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: sizes.gridGap,
    paddingHorizontal: sizes.screenPadding,
    paddingBottom: sizes.gridGap,
  },
  cell: { flex: 1 },
});
