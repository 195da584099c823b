import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReactionButtons } from '@/components/feed/useReactionButtons';
import { SideBarButton } from '@/components/playback/SideBarButton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { SharedClip } from '@/src/services/social/types';

interface SharedClipSideBarProps {
  clip: SharedClip;
  onReport: () => void;
  onBlock: () => void;
}

export function SharedClipSideBar({
  clip,
  onReport,
  onBlock,
}: SharedClipSideBarProps): ReactElement {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();
  const buttons = useReactionButtons(clip);

  return (
    <>
      {buttons.map(({ kind, emoji, count, label, isSelected, ...buttonProps }) => (
        <SideBarButton
          key={kind}
          {...buttonProps}
          role="checkbox"
          label={count > 0 ? String(count) : t(`reactions.${kind}`)}
          aria-label={label}
          isChecked={isSelected}
          isHighlighted={isSelected}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </SideBarButton>
      ))}
      <SideBarButton
        label={t('player.report')}
        icon="flag-outline"
        isDisabled={!isOnline}
        onPress={onReport}
      />
      <SideBarButton
        label={t('player.block')}
        icon="ban-outline"
        isDisabled={!isOnline}
        onPress={onBlock}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emoji: { fontSize: 21, lineHeight: 28 },
});
