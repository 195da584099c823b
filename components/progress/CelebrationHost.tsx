import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut, useReducedMotion, ZoomIn } from 'react-native-reanimated';

import { ParticleBurst } from '@/components/progress/ParticleBurst';
import { Card } from '@/components/ui/Card';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { endCelebration, useCelebrationStore } from '@/src/store/celebrationStore';
import { motion, radii, shadows, spacing } from '@/src/theme';

const DURATION_MS = 1800;

/** Celebrates a new PR above the screen, without blocking touches. */
export function CelebrationHost(): ReactElement {
  const celebrationId = useCelebrationStore((state) => state.celebrationId);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {celebrationId !== null && <Celebration key={celebrationId} />}
    </View>
  );
}

function Celebration(): ReactElement {
  const { t } = useTranslation('progress');
  const isMotionReduced = useReducedMotion();
  const title = t('celebration');

  useAnnouncement(title);
  useEffect(() => {
    playSuccessHaptic();
    const timer = setTimeout(endCelebration, DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View entering={ZoomIn.duration(motion.normalMs)} exiting={FadeOut}>
      {!isMotionReduced && <ParticleBurst durationMs={DURATION_MS} />}
      <Card tone="gold" style={styles.card}>
        <IconTile icon="trophy" tone="gold" shape="circle" size={88} />
        <Text variant="title" color="gold">
          {title}
        </Text>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: '40%',
    pointerEvents: 'none',
  },
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.xl,
    boxShadow: shadows.floating,
  },
});
