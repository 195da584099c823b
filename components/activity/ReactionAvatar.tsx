import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { createStyles } from '@/components/ui/createStyles';
import { Text } from '@/components/ui/Text';
import { REACTION_EMOJI } from '@/src/services/social/reactions';
import type { ReactionKind } from '@/src/services/social/types';
import { radii } from '@/src/theme';

interface ReactionAvatarProps {
  name: string;
  kind: ReactionKind;
}

/** A person's avatar, with their reaction as its badge. */
export function ReactionAvatar({ name, kind }: ReactionAvatarProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden>
      <Avatar name={name} />
      <View style={styles.badge}>
        <Text variant="caption" allowFontScaling={false}>
          {REACTION_EMOJI[kind]}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
}));
