import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/components/ui/ThemeProvider';

/** Shorter waits, such as a seek, show no spinner. */
const APPEARANCE_DELAY_MS = 700;

export function BufferingIndicator(): ReactElement | null {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      aria-label={t('video.buffering')}
      size="large"
      color={colors.onVideo}
      style={StyleSheet.absoluteFill}
    />
  );
}
