import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import { OverlayText } from '@/components/playback/OverlayText';
import { spacing } from '@/src/theme';

interface ClipCaptionProps {
  isPR: boolean;
  /** The exercise names. It is the headline when there is no `load`. */
  title: string | null;
  /** For example "162.5 kg × 3". */
  load: string | null;
  /** The note or the date. */
  detail?: string | null;
  /** Follows the title. */
  accessory?: ReactNode;
}

export function ClipCaption({
  isPR,
  title,
  load,
  detail,
  accessory,
}: ClipCaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <View style={styles.titleRow}>
        {isPR && <PersonalRecordBadge />}
        {title ? (
          <OverlayText variant={load ? 'row' : 'heading'} numberOfLines={2} style={styles.title}>
            {title}
          </OverlayText>
        ) : null}
        {accessory}
      </View>
      {load ? (
        <OverlayText variant="display" adjustsFontSizeToFit>
          {load}
        </OverlayText>
      ) : null}
      {detail ? (
        <OverlayText color="onVideoMuted" numberOfLines={3}>
          {detail}
        </OverlayText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.xxs, pointerEvents: 'none' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
