import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { InputFrame } from '@/components/ui/InputFrame';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  value: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet, such as a date. */
export function PickerField({
  icon,
  value,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Pressable aria-label={`${fieldProps.label}, ${value}`} onPress={onPress}>
        <InputFrame isInvalid={Boolean(fieldProps.error)} style={styles.frame}>
          <Icon name={icon} size={20} color="accent" />
          <Text variant="bodyLarge" style={styles.value}>
            {value}
          </Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </InputFrame>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, padding: spacing.md },
  value: { flex: 1 },
});
