import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_ASPECT_RATIO } from '@/components/clips/ClipTile';
import { sizes } from '@/src/theme';
import { GRID_COLUMN_COUNT } from '@/src/utils/clipGridRows';

/** One grid row of equal cells, which keep their size when `renderCell` returns nothing. */
export function TileColumns({
  renderCell,
}: {
  renderCell: (columnIndex: number) => ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      {range(GRID_COLUMN_COUNT).map((columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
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
  cell: { flex: 1, aspectRatio: TILE_ASPECT_RATIO },
});
