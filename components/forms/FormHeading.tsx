import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';
import type { IconName } from '@/src/types/icons';

interface FormHeadingProps {
  icon?: IconName;
  title: string;
  message: string;
}

export function FormHeading({ icon, title, message }: FormHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {icon && <IconTile icon={icon} size={56} />}
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="bodyLarge" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg },
  text: { gap: spacing.xs },
});
