import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { avatarToneNames, radii, tones, type ToneName } from '@/src/theme';

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a hash of `name`, so that a person has one color on every screen. */
  tone?: ToneName;
}

function selectTone(name: string): ToneName {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarToneNames[hash % avatarToneNames.length] ?? 'accent';
}

export function Avatar({ name, size = 44, tone = selectTone(name) }: AvatarProps): ReactElement {
  const { foreground, background } = tones[tone];
  // Array.from splits by code point, which keeps a surrogate pair intact.
  const [initial = ''] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
