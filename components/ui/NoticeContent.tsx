import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INLINE_FONT_SCALE, Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing, type ColorName } from '@/src/theme';

interface NoticeContentProps {
  title: string;
  message?: string;
  action?: { label: string; color?: ColorName; onPress: () => void };
}

/** The text and the action of a banner or a toast. A wide action wraps below the text. */
export function NoticeContent({ title, message, action }: NoticeContentProps): ReactElement {
  return (
    <View style={styles.content}>
      <View style={styles.text}>
        <Text weight="semibold" maxFontSizeMultiplier={INLINE_FONT_SCALE}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={INLINE_FONT_SCALE}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: 148, paddingVertical: spacing.md },
});
