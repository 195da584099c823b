import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Input, type InputProps } from '@/components/ui/Input';
import { InputFrame } from '@/components/ui/InputFrame';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';
import { countCodePoints } from '@/src/utils/normalizeText';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style' | 'onFocusChange'> {
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  characterLimit?: number;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCodePoints(text);
  return (
    <Text
      variant="label"
      color={count > limit ? 'danger' : 'textMuted'}
      isTabular
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >{`${count}/${limit}`}</Text>
  );
}

/** With `secureTextEntry`, the field has a button that reveals the text. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  labelAccessory,
  error,
  style,
  icon,
  trailing,
  characterLimit,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const counter = characterLimit ? (
    <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
  ) : null;
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      labelAccessory={labelAccessory ?? counter}
      error={error}
      style={style}
    >
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} size={20} color="textMuted" style={styles.icon} />}
        <Input
          aria-label={label}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocusChange={setIsFocused}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: { flex: 1, alignSelf: 'stretch', padding: spacing.md },
  multiline: { minHeight: 74, maxHeight: 140, paddingTop: spacing.md, textAlignVertical: 'top' },
});
