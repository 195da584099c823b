import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { SheetInputContext } from '@/components/ui/SheetInputContext';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { fonts } from '@/src/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  onFocusChange?: (isFocused: boolean) => void;
}

// The library types its ref as gesture-handler's wrapper; the instance is a TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

/** The borderless input inside each field. A sheet avoids the keyboard only for its own input type. */
export function Input({
  onFocus,
  onBlur,
  onFocusChange,
  style,
  ...inputProps
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const setFocusedSheetInput = useContext(SheetInputContext);
  const InputComponent = setFocusedSheetInput ? SheetTextInput : TextInput;
  return (
    <InputComponent
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      {...inputProps}
      onFocus={(event) => {
        setFocusedSheetInput?.(event.currentTarget);
        onFocusChange?.(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocusedSheetInput?.(null);
        onFocusChange?.(false);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
