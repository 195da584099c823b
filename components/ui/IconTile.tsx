import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radii, tones, type ToneName } from '@/src/theme';

interface IconTileProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[shape],
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} style={{ color: foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { borderRadius: radii.md },
  circle: { borderRadius: radii.full },
});
