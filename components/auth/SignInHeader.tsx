import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import logoImage from '@/assets/logo.png';
import benchPressImage from '@/assets/sign-in/bench-press.jpg';
import deadliftImage from '@/assets/sign-in/deadlift.jpg';
import squatImage from '@/assets/sign-in/squat.jpg';
import { PersonalRecordBadge } from '@/components/clips/PersonalRecordBadge';
import { createStyles } from '@/components/ui/createStyles';
import { Text } from '@/components/ui/Text';
import { radii, shadows, spacing } from '@/src/theme';

const MIN_ARTWORK_HEIGHT = 120;
const MAX_ARTWORK_HEIGHT = 240;
/** The height of everything else on the screen, including the safe areas and an error banner. */
const RESERVED_HEIGHT = 590;

export function SignInHeader(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = clamp(availableHeight, MIN_ARTWORK_HEIGHT, MAX_ARTWORK_HEIGHT);
  return (
    <View style={styles.header}>
      <View aria-hidden style={[styles.artwork, { height }]}>
        <View style={[styles.card, styles.leftCard]}>
          <Image source={deadliftImage} style={styles.image} />
        </View>
        <View style={[styles.card, styles.rightCard]}>
          <Image source={benchPressImage} style={styles.image} />
        </View>
        <View style={[styles.card, styles.centerCard]}>
          <Image source={squatImage} style={styles.image} />
          <View style={styles.badge}>
            <PersonalRecordBadge />
          </View>
        </View>
      </View>
      <View style={styles.brand}>
        <Image aria-hidden source={logoImage} style={styles.logo} />
        <Text role="heading" variant="display">
          {t('appName')}
        </Text>
      </View>
      <Text variant="bodyLarge" color="textMuted" align="center">
        {t('tagline')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  artwork: { alignSelf: 'center', aspectRatio: 3 / 4, marginBottom: spacing.md },
  card: {
    position: 'absolute',
    left: '7%',
    width: '86%',
    height: '100%',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  leftCard: {
    opacity: 0.8,
    transform: [{ translateX: '-66%' }, { rotate: '-8deg' }, { scale: 0.74 }],
  },
  rightCard: {
    opacity: 0.8,
    transform: [{ translateX: '66%' }, { rotate: '8deg' }, { scale: 0.74 }],
  },
  centerCard: { boxShadow: shadows.floating },
  image: { flex: 1 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  logo: { width: 52, height: 52 },
}));
