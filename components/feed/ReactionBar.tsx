import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReactionButtons } from '@/components/feed/useReactionButtons';
import { Chip } from '@/components/ui/Chip';
import type { SharedClip } from '@/src/services/social/types';
import { spacing } from '@/src/theme';

export function ReactionBar({ clip }: { clip: SharedClip }): ReactElement {
  const buttons = useReactionButtons(clip);

  return (
    <View style={styles.bar}>
      {buttons.map(({ kind, emoji, count, label, ...chipProps }) => (
        <Chip
          key={kind}
          {...chipProps}
          label={count > 0 ? `${emoji} ${count}` : emoji}
          aria-label={label}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
