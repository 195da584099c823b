import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { sizes } from '@/src/theme';

interface NavigationHeaderProps {
  title?: string;
  /** Shows a back chevron, for a pushed screen. */
  onBack?: () => void;
  /** Shows a cross, for a modal task. */
  onClose?: () => void;
  trailing?: ReactNode;
}

export function NavigationHeader({
  title,
  onBack,
  onClose,
  trailing,
}: NavigationHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            iconSize={26}
            label={t('back')}
            onPress={onBack}
            edge="leading"
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            iconSize={26}
            label={t('close')}
            onPress={onClose}
            edge="leading"
          />
        )}
      </View>
      {title ? (
        <Text
          role="heading"
          variant="row"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: sizes.screenPadding,
  },
  side: { flex: 1, minWidth: 56, flexDirection: 'row', alignItems: 'center' },

  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
