import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberField } from '@/components/ui/NumberField';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { ClipFormControl } from '@/src/hooks/tags/useClipForm';
import { sizes, spacing } from '@/src/theme';
import type { WeightUnit } from '@/src/types/library';
import { MAX_REPS, MAX_WEIGHT, MIN_REPS } from '@/src/utils/limits';

/** One pair of the smallest common plates. */
const WEIGHT_STEPS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

interface UnitToggleProps {
  unit: WeightUnit;
  onChange: (unit: WeightUnit) => void;
}

function UnitToggle({ unit, onChange }: UnitToggleProps): ReactElement {
  const { t } = useTranslation('tags');
  const otherUnit = unit === 'kg' ? 'lb' : 'kg';
  return (
    <Pressable
      aria-label={t(`switchUnit.${otherUnit}`)}
      style={styles.unitToggle}
      onPress={() => onChange(otherUnit)}
    >
      {['kg', '/', 'lb'].map((text) => (
        <Text
          key={text}
          variant="label"
          color={text === unit ? 'accent' : 'textMuted'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {text}
        </Text>
      ))}
    </Pressable>
  );
}

/** The weight, its unit and the reps. */
export function LoadFields({ control }: { control: ClipFormControl }): ReactElement {
  const { t } = useTranslation('tags');
  const weight = useController({ control, name: 'weight' });
  const reps = useController({ control, name: 'reps' });
  const { value: unit, onChange: setUnit } = useController({ control, name: 'weightUnit' }).field;
  return (
    <View style={styles.row}>
      <NumberField
        label={t('weight')}
        labelAccessory={<UnitToggle unit={unit} onChange={setUnit} />}
        unit={unit}
        step={WEIGHT_STEPS[unit]}
        min={0}
        max={MAX_WEIGHT}
        value={weight.field.value}
        error={weight.fieldState.error?.message}
        onChangeText={weight.field.onChange}
        onBlur={weight.field.onBlur}
        style={styles.field}
      />
      <NumberField
        label={t('reps')}
        unit={t('repsUnit', { count: Number(reps.field.value) })}
        inputMode="numeric"
        step={1}
        min={MIN_REPS}
        max={MAX_REPS}
        value={reps.field.value}
        error={reps.fieldState.error?.message}
        onChangeText={reps.field.onChange}
        onBlur={reps.field.onBlur}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  unitToggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
