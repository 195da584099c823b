import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { createStyles } from '@/components/ui/createStyles';
import { Text } from '@/components/ui/Text';
import { spacing, type ToneName } from '@/src/theme';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  tone?: ToneName;
  /** The rows, which the section separates with dividers. */
  children: ReactNode;
}

export function ListSection({ title, footnote, tone, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="label" color="textMuted">
          {title}
        </Text>
      ) : null}
      <Card hasPadding={false} tone={tone}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
