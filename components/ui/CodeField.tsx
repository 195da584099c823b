import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { InputFrame } from '@/components/ui/InputFrame';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';
import { normalizeNumericText } from '@/src/utils/normalizeText';

const CODE_LENGTH = 6;

interface CodeFieldProps extends FieldProps {
  value: string;
  /** Receives digits only: a pasted "123 456" arrives as "123456". */
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  autoFocus?: boolean;
}

export function CodeField({
  value,
  onChangeText,
  onComplete,
  autoFocus,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleTextChange(text: string): void {
    const code = normalizeNumericText(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              isInvalid={Boolean(fieldProps.error)}
              style={styles.cell}
            >
              <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {value[index]}
              </Text>
            </InputFrame>
          ))}
        </View>
        <Input
          aria-label={fieldProps.label}
          value={value}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          onChangeText={handleTextChange}
          onFocusChange={setIsFocused}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, height: 58, justifyContent: 'center' },
  // One input covers the cells, so paste and autofill work. iOS ignores touches below 1% opacity.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.transparent,
    opacity: 0.02,
  },
}));
