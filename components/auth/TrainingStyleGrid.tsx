import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { radii, spacing } from '@/src/theme';
import type { IconName } from '@/src/types/icons';
import type { TrainingStyle } from '@/src/types/library';

const OPTIONS: { trainingStyle: TrainingStyle; icon: IconName }[] = [
  { trainingStyle: 'powerlifting', icon: 'barbell' },
  { trainingStyle: 'olympicLifting', icon: 'flash' },
  { trainingStyle: 'bodybuilding', icon: 'body' },
  { trainingStyle: 'crossfit', icon: 'stopwatch' },
];

interface TrainingStyleGridProps {
  value: TrainingStyle[];
  onChange: (value: TrainingStyle[]) => void;
}

export function TrainingStyleGrid({ value, onChange }: TrainingStyleGridProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();

  function toggleStyle(trainingStyle: TrainingStyle): void {
    playSelectionHaptic();
    onChange(xor(value, [trainingStyle]));
  }

  return (
    <View role="group" aria-label={t('profile.styles')} style={styles.grid}>
      {OPTIONS.map(({ trainingStyle, icon }) => {
        const isSelected = value.includes(trainingStyle);
        const label = t(`styles.${trainingStyle}`);
        return (
          <Pressable
            key={trainingStyle}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => toggleStyle(trainingStyle)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={styles.optionHeader}>
              <IconTile icon={icon} tone={isSelected ? 'accent' : 'neutral'} size={44} />
              <SelectionIndicator isSelected={isSelected} />
            </View>
            <Text variant="row" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  optionHeader: { flexDirection: 'row', justifyContent: 'space-between' },
}));
