import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { spacing, type ToneName } from '@/src/theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colors the icon tile; `danger` also colors the title. */
  tone?: ToneName;
  /** An avatar or a thumbnail, instead of `icon`. */
  leading?: ReactNode;
  /** A control at the end of the row. It is a sibling of the pressable area, so both get focus. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && tone !== 'danger',
  isDisabled,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const titleColor = tone === 'danger' ? 'danger' : 'text';
  const contentStyle = [styles.content, Boolean(trailing) && styles.contentBeforeTrailing];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} /> : leading}
      <View style={styles.text}>
        <Text variant="row" color={isDisabled ? 'textMuted' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          onPress={onPress}
          isDisabled={isDisabled}
          style={contentStyle}
          pressedStyle={styles.pressed}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // With large text, a wide trailing control wraps below the title.
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  content: {
    flexGrow: 1,
    flexBasis: 204,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // A disabled row's subtitle gives the reason, so the row changes color instead of fading.
    opacity: 1,
  },
  contentBeforeTrailing: { paddingRight: spacing.sm },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    paddingRight: spacing.lg,
  },
}));
