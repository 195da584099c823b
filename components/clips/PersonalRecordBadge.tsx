import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';

export function PersonalRecordBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('clips');
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Icon name="trophy" size={10} color="onAccent" />
      <Text
        variant="micro"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('personalRecord')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: 6,
    backgroundColor: colors.gold,
  },
}));
