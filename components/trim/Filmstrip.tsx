import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { usePlayableClipMapper } from '@/src/hooks/playback/usePlayableClipMapper';
import { useFilmstripFrames } from '@/src/hooks/trim/useFilmstripFrames';
import type { Clip } from '@/src/types/library';

/** The poster stands in for each frame that has not been extracted. Memoized against handle drags. */
export const Filmstrip = memo(function Filmstrip({ clip }: { clip: Clip }): ReactElement {
  const styles = useStyles();
  const frameUris = useFilmstripFrames(clip);
  const { poster } = usePlayableClipMapper()(clip);

  return (
    <View aria-hidden style={styles.filmstrip}>
      {frameUris.map((uri, frameIndex) => (
        <Image key={frameIndex} source={uri ?? poster} contentFit="cover" style={styles.frame} />
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  filmstrip: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    pointerEvents: 'none',
    backgroundColor: colors.raised,
  },
  frame: { flex: 1 },
}));
