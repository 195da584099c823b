import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComparisonSide } from '@/components/comparison/ComparisonPane';
import { FrameStepButton } from '@/components/playback/FrameStepButton';
import { Scrubber } from '@/components/playback/Scrubber';
import { Timecode } from '@/components/playback/Timecode';
import { Button } from '@/components/ui/Button';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useBackHandler } from '@/components/ui/useBackHandler';
import type { ComparisonController } from '@/src/services/playback/comparisonController';
import { spacing } from '@/src/theme';

interface AlignmentControlsProps {
  comparison: ComparisonController;
  /** In display order. */
  sides: ComparisonSide[];
  onDone: () => void;
}

/** Seeks each clip separately. The two frames that are showing at the end become simultaneous. */
export function AlignmentControls({
  comparison,
  sides,
  onDone,
}: AlignmentControlsProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);

  function finishAlignment(): void {
    comparison.alignCurrentFrames();
    onDone();
  }

  useBackHandler(true, finishAlignment);

  return (
    <>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('comparison.alignHint')}
      </Text>
      <View>
        {sides.map((side) => (
          <AlignmentRow key={side.clip.id} {...side} />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('comparison.resetAlignment')}
          variant="secondary"
          size="medium"
          onPress={comparison.resetAlignment}
          style={styles.action}
        />
        <Button
          label={t('common:done')}
          size="medium"
          onPress={finishAlignment}
          style={styles.action}
        />
      </View>
    </>
  );
}

function AlignmentRow({ label, controller }: ComparisonSide): ReactElement {
  const { t } = useTranslation('player');

  return (
    <View style={styles.row}>
      <View style={styles.rowLabel}>
        <Text
          variant="label"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
        <Timecode timeline={controller} value="elapsed" isPrecise color="textMuted" align="left" />
      </View>
      <FrameStepButton timeline={controller} direction={-1} />
      <Scrubber
        timeline={controller}
        label={t('comparison.clipPosition', { clip: label })}
        color="accent"
        hasThumb
      />
      <FrameStepButton timeline={controller} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.md },
  rowLabel: { width: 84 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
