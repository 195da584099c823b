import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressSegments } from '@/components/ui/ProgressSegments';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { sizes } from '@/src/theme';

interface OnboardingHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function OnboardingHeader({
  stepIndex,
  stepCount,
  onBack,
}: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const canGoBack = stepIndex > 0;
  useBackHandler(canGoBack, onBack);
  return (
    <View style={styles.header}>
      {canGoBack && (
        <IconButton
          icon="chevron-back"
          iconSize={26}
          label={t('back')}
          onPress={onBack}
          edge="leading"
        />
      )}
      <ProgressSegments stepCount={stepCount} currentStep={stepIndex + 1} style={styles.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.header,
    paddingHorizontal: sizes.screenPadding,
  },

  progress: { flex: 1 },
});
