import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/components/ui/createStyles';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportProgress } from '@/src/services/import/importBatch';
import { motion, radii, shadows, sizes, spacing } from '@/src/theme';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

interface ImportProgressCardProps {
  /** Null while the system picker copies the videos, which reports no progress. */
  progress: ImportProgress | null;
  onCancel: () => void;
}

/** Floats above the screens, so that the app stays usable during a long import. */
export function ImportProgressCard({ progress, onCancel }: ImportProgressCardProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const title = progress
    ? t('progress.importing', { current: progress.completedCount + 1, total: progress.totalCount })
    : t('progress.preparing');

  return (
    <Animated.View
      entering={FadeInDown.delay(motion.normalMs).duration(motion.normalMs)}
      style={[styles.card, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <IconTile icon="film" />
      <View style={styles.status}>
        <Text weight="bold" isTabular>
          {title}
        </Text>
        <ProgressBar
          label={title}
          progress={progress ? progress.completedCount / progress.totalCount : 0}
        />
      </View>
      {progress && (
        <TextButton
          label={t('common:cancel')}
          aria-label={t('progress.cancel')}
          onPress={onCancel}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    right: sizes.screenPadding,
    left: sizes.screenPadding,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 70,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  status: { flex: 1, gap: spacing.sm },
}));
