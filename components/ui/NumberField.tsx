import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Field, type FieldProps } from '@/components/ui/Field';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { InputFrame } from '@/components/ui/InputFrame';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useStepGesture } from '@/components/ui/useStepGesture';
import { fonts, spacing } from '@/src/theme';
import { stepNumericText, type NumericRange } from '@/src/utils/stepNumericText';

const PLACEHOLDER = '–';

interface NumberFieldProps extends FieldProps, NumericRange {
  /** The text as typed; the form's schema parses and validates it. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  unit: string;
  inputMode?: 'decimal' | 'numeric';
}

/** Longer values use a smaller font, so that two fields fit side by side on a small phone. */
function selectFontSize(value: string): number {
  if (value.length <= 4) return 24;
  return value.length === 5 ? 20 : 16;
}

/** A number that is typed, or stepped by button, horizontal swipe or screen-reader action. */
export function NumberField({
  value,
  onChangeText,
  onBlur,
  unit,
  inputMode = 'decimal',
  step,
  min,
  max,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const [isFocused, setIsFocused] = useState(false);
  const [unitWidth, setUnitWidth] = useState(0);
  const increaseLabel = t('field.increase', { label: fieldProps.label.toLowerCase() });
  const decreaseLabel = t('field.decrease', { label: fieldProps.label.toLowerCase() });
  const numberStyle = { fontFamily: fonts.bold, fontSize: selectFontSize(value) };

  function applySteps(startValue: string, stepCount: number): void {
    const nextValue =
      stepCount === 0 ? startValue : stepNumericText(startValue, stepCount, { step, min, max });
    if (nextValue === value) return;
    playSelectionHaptic();
    onChangeText(nextValue);
  }

  const stepGesture = useStepGesture(value, applySteps);

  return (
    <Field {...fieldProps}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(fieldProps.error)}>
        <IconButton
          icon="remove"
          color="accent"
          label={decreaseLabel}
          onPress={() => applySteps(value, -1)}
          style={styles.stepButton}
        />
        <GestureDetector gesture={stepGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.center}>
            {/* An invisible copy of the value positions the unit beside the centered input text. */}
            <Text
              aria-hidden
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[numberStyle, styles.spacer]}
            >
              {value || PLACEHOLDER}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              onLayout={(event) => setUnitWidth(event.nativeEvent.layout.width)}
              style={styles.unit}
            >
              {unit}
            </Text>
            <Input
              aria-label={fieldProps.label}
              accessibilityActions={[
                { name: 'increment', label: increaseLabel },
                { name: 'decrement', label: decreaseLabel },
              ]}
              onAccessibilityAction={({ nativeEvent }) =>
                applySteps(value, nativeEvent.actionName === 'increment' ? 1 : -1)
              }
              value={value}
              placeholder={PLACEHOLDER}
              inputMode={inputMode}
              selectTextOnFocus
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              onChangeText={onChangeText}
              onBlur={onBlur}
              onFocusChange={setIsFocused}
              style={[numberStyle, styles.input, { paddingRight: unitWidth }]}
            />
          </View>
        </GestureDetector>
        <IconButton
          icon="add"
          color="accent"
          label={increaseLabel}
          onPress={() => applySteps(value, 1)}
          style={styles.stepButton}
        />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepButton: { zIndex: 1, alignSelf: 'stretch' },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    marginHorizontal: -10,
  },

  spacer: { flexShrink: 1, opacity: 0 },
  unit: { paddingLeft: spacing.xs, paddingTop: 6 },
  input: { position: 'absolute', width: '100%', height: '100%', textAlign: 'center' },
});
