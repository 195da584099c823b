import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReactionAvatar } from '@/components/activity/ReactionAvatar';
import { StatusPill } from '@/components/sharing/StatusPill';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { useClipReactions } from '@/src/hooks/sharing/useClipReactions';
import { REACTION_EMOJI } from '@/src/services/social/reactions';
import { sizes } from '@/src/theme';
import { formatRelativeTime } from '@/src/utils/formatDate';
import { joinDetails } from '@/src/utils/formatList';

/** Names who reacted to the user's own shared clip, and opens the full list. */
export function ReactionSummary({ clipId }: { clipId: string }): ReactElement {
  const { t } = useTranslation(['sharing', 'feed']);
  const { data: reactions = [] } = useClipReactions(clipId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstReaction, ...otherReactions] = reactions;

  if (!firstReaction)
    return <StatusPill icon="people" iconColor="accent" text={t('status.shared')} />;

  const emoji = uniq(reactions.map(({ kind }) => REACTION_EMOJI[kind])).join('');
  const summary = t('reactions.summary', {
    name: firstReaction.userName,
    count: otherReactions.length,
  });

  return (
    <>
      <Pressable aria-label={summary} onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <StatusPill
          text={`${emoji}  ${summary}`}
          trailing={<Icon name="chevron-forward" size={14} color="onVideoMuted" />}
        />
      </Pressable>
      <Sheet
        title={t('reactions.title')}
        subtitle={t('reactions.subtitle')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View style={styles.rows}>
          {reactions.map(({ userId, userName, kind, createdAt }) => (
            <ListRow
              key={userId}
              leading={<ReactionAvatar name={userName} kind={kind} />}
              title={userName}
              subtitle={joinDetails([t(`feed:reactions.${kind}`), formatRelativeTime(createdAt)])}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  rows: { marginHorizontal: -sizes.screenPadding },
});
